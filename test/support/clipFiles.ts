import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {resolveSampleClipPath} from '#dev/samples/clips/sampleClips';

export const SAMPLE_CLIP_PATH = resolveSampleClipPath('basketballOutdoor', 'mp4');

export const runFfmpeg = (ffmpegArguments) => promisify(execFile)('ffmpeg', ['-loglevel', 'error', '-y', ...ffmpegArguments]);

async function withTemporaryPath(extension, work) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'repside-clip-'));
  return work(path.join(directory, `clip.${extension}`)).finally(() => rm(directory, {recursive: true}));
}

/** Returns the file that ffmpeg writes for `ffmpegArguments`. */
export const encodeClip = (ffmpegArguments, extension = 'mp4') => withTemporaryPath(extension, async (filePath) => {
  await runFfmpeg([...ffmpegArguments, filePath]);
  return readFile(filePath);
});

/** Repeats a 720p sample clip for `seconds`. By default it is not re-encoded. */
export const loopSampleClip = (seconds, outputArguments = ['-c', 'copy'], extension = 'mp4') =>
  encodeClip(['-stream_loop', '-1', '-i', SAMPLE_CLIP_PATH, '-t', String(seconds), ...outputArguments], extension);

/** A 360p VP8 clip with Opus sound, both of which the server must transcode. Only one pass of the sample is encoded, and then repeated. */
export const encodeWebmClip = (seconds) => withTemporaryPath('webm', async (samplePath) => {
  // libvpx's threads busy-wait for each other, which is very slow on a loaded machine.
  await runFfmpeg(['-i', SAMPLE_CLIP_PATH, '-vf', 'fps=15,scale=360:640', '-c:v', 'libvpx', '-deadline', 'realtime', '-threads', '1', samplePath]);
  return encodeClip(['-stream_loop', '-1', '-i', samplePath, '-f', 'lavfi', '-i', 'sine', '-t', String(seconds), '-c:v', 'copy', '-c:a', 'libopus'], 'webm');
});

/** Appends an MP4 `free` box, which players skip, so that the file is `sizeBytes` long. */
export function padClip(content, sizeBytes) {
  const box = Buffer.alloc(sizeBytes - content.length);
  box.writeUInt32BE(box.length);
  box.write('free', 4);
  return Buffer.concat([content, box]);
}

export const probeClip = (content) => withTemporaryPath('mp4', async (filePath) => {
  await writeFile(filePath, content);
  return JSON.parse((await promisify(execFile)('ffprobe', ['-loglevel', 'error', '-show_streams', '-show_format', '-of', 'json', filePath])).stdout);
});
