import {execFile, type ExecFileException} from 'node:child_process';
import {promisify} from 'node:util';
import {MINUTE_MS} from '@repside/contract/time';
import {NOT_A_VIDEO_MESSAGE} from '@repside/contract/videos';
import {type ServerContext} from '#server/ServerContext';

/** The upload itself is at fault, so a retry cannot succeed. `message` is shown to the user. */
export class UnusableVideoError extends Error {}

const PROGRAMS = ['ffmpeg', 'ffprobe'] as const;
const TIMEOUT_MS = 10 * MINUTE_MS;
const MAX_INPUT_PIXELS = 36_000_000;
// ffmpeg's exit code after SIGINT or SIGTERM.
const INTERRUPTED_EXIT_CODE = 255;
const HOST_FAULT = /No space left on device|Disk quota exceeded|Permission denied|Read-only file system/;

const executeFile = promisify(execFile);

/** Only the MP4/MOV and Matroska/WebM demuxers may read `filePath`. Playlist formats would make ffmpeg open other files and URLs. */
export const buildInputArguments = (filePath: string): string[] =>
  ['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska', '-max_pixels', String(MAX_INPUT_PIXELS), '-i', filePath];

/** Returns the program's standard output. Throws `UnusableVideoError` when it rejects its input; any other error is worth a retry. */
export async function runProgram(program: (typeof PROGRAMS)[number], programArguments: string[]): Promise<string> {
  try {
    return (await executeFile(program, ['-loglevel', 'error', ...programArguments], {timeout: TIMEOUT_MS, killSignal: 'SIGKILL'})).stdout;
  } catch (error) {
    const {code, killed, stderr = ''} = error as ExecFileException;
    if (killed) throw new UnusableVideoError('That clip took too long to process. Try a shorter or smaller one.');
    const isRejected = typeof code === 'number' && code !== INTERRUPTED_EXIT_CODE && !HOST_FAULT.test(stderr);
    // Only a corrupt stream logs enough errors to overflow the output buffer.
    if (isRejected || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') throw new UnusableVideoError(NOT_A_VIDEO_MESSAGE, {cause: error});
    throw error;
  }
}

export async function isFfmpegInstalled(): Promise<boolean> {
  const results = await Promise.allSettled(PROGRAMS.map((program) => executeFile(program, ['-version'])));
  return results.every(({status}) => status === 'fulfilled');
}

export async function logMissingFfmpeg({logger}: ServerContext): Promise<void> {
  if (!await isFfmpegInstalled()) logger.error('ffmpeg or ffprobe is not on PATH: video uploads are disabled');
}
