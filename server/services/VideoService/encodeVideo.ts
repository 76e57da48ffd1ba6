import path from 'node:path';
import {MAX_VIDEO_SECONDS} from '@repside/contract/videos';
import {calculateDisplaySize, calculateOutputSize, canRemux, type FrameSize, MAX_FRAMES_PER_SECOND, type VideoProbe} from '#server/rules/videoEncoding';
import {buildInputArguments, runProgram, UnusableVideoError} from './ffmpeg';
import {probeVideo} from './probeVideo';
import {POSTER_FILE_NAME, VIDEO_FILE_NAME} from './videoFiles';

export type EncodedVideo = FrameSize & {durationSeconds: number};

// Past a typical fade from black.
const POSTER_OFFSET_SECONDS = 1;

const TONE_MAP_FILTERS = [
  'zscale=transfer=linear:npl=100',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=hable:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=limited',
];
const BT709_TAGS = ['-color_primaries', 'bt709', '-color_trc', 'bt709', '-colorspace', 'bt709'];

// NAL unit type 6 is SEI, in which some cameras embed their position.
const REMUX_ARGUMENTS = ['-c:v', 'copy', '-bsf:v', 'filter_units=remove_types=6'];

function buildTranscodeArguments(source: VideoProbe): string[] {
  const {width, height} = calculateOutputSize(calculateDisplaySize(source));
  // ffmpeg rotates the frames upright before these filters. Scaling comes first, because tone mapping costs per pixel.
  const filters = [`scale=${width}:${height}`, 'setsar=1', ...(source.isHdr ? TONE_MAP_FILTERS : []), 'format=yuv420p', 'sidedata=delete'];
  return [
    '-vf', filters.join(','),
    '-fpsmax', String(MAX_FRAMES_PER_SECOND),
    '-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', '-maxrate', '4M', '-bufsize', '8M',
    ...(source.isHdr ? BT709_TAGS : []),
  ];
}

function buildAudioArguments({audio}: VideoProbe): string[] {
  if (!audio) return [];
  return ['-map', `0:${audio.streamIndex}`, ...(audio.codec === 'aac' ? ['-c:a', 'copy'] : ['-c:a', 'aac', '-b:a', '128k', '-ac', '2'])];
}

/** Writes a fast-start 720p H.264 file without metadata, and its poster, to `outputDirectory`. */
export async function encodeVideo(sourcePath: string, source: VideoProbe, outputDirectory: string): Promise<EncodedVideo> {
  const videoPath = path.join(outputDirectory, VIDEO_FILE_NAME);
  await runProgram('ffmpeg', [
    ...buildInputArguments(sourcePath),
    '-map', `0:${source.streamIndex}`,
    ...(canRemux(source) ? REMUX_ARGUMENTS : buildTranscodeArguments(source)),
    ...buildAudioArguments(source),
    '-map_metadata', '-1', '-map_chapters', '-1',
    // The source may omit or understate its duration. This bounds the work, and probing the output enforces the limit.
    '-t', String(MAX_VIDEO_SECONDS + 2),
    '-movflags', '+faststart',
    videoPath,
  ]);

  const output = await probeVideo(videoPath);
  const durationSeconds = Math.round(output.durationSeconds);
  if (durationSeconds === 0) throw new UnusableVideoError('That clip is under a second long. Choose a longer one.');
  await runProgram('ffmpeg', [
    '-ss', String(durationSeconds > 2 * POSTER_OFFSET_SECONDS ? POSTER_OFFSET_SECONDS : 0),
    ...buildInputArguments(videoPath),
    '-frames:v', '1', '-q:v', '5', '-abort_on', 'empty_output',
    path.join(outputDirectory, POSTER_FILE_NAME),
  ]);
  return {...calculateDisplaySize(output), durationSeconds};
}
