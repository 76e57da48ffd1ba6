import {isVideoTooLong, NOT_A_VIDEO_MESSAGE, VIDEO_TOO_LONG_MESSAGE} from '@repside/contract/videos';
import {z} from 'zod';
import {type VideoProbe} from '#server/rules/videoEncoding';
import {buildInputArguments, runProgram, UnusableVideoError} from './ffmpeg';

// PQ and HLG.
const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];

/** Parses `30000/1001` or `4:3`. ffprobe writes a zero term for an unknown ratio, which fails here. */
const ratioSchema = z.string().transform((text) => {
  const [numerator, denominator] = text.split(/[:/]/);
  return Number(numerator) / Number(denominator);
}).pipe(z.number().positive());

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().default(''),
  codec_name: z.string().default(''),
  width: z.number().default(0),
  height: z.number().default(0),
  pix_fmt: z.string().default(''),
  color_transfer: z.string().default(''),
  sample_aspect_ratio: ratioSchema.catch(1),
  avg_frame_rate: ratioSchema.catch(0),
  disposition: z.object({attached_pic: z.number()}),
  side_data_list: z.array(z.object({rotation: z.number().catch(0)})).default([]),
});

const reportSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({duration: z.coerce.number().catch(0), bit_rate: z.coerce.number().catch(0)}),
});

/** Throws `UnusableVideoError` if the file has no video track or exceeds the duration limit. */
export async function probeVideo(filePath: string): Promise<VideoProbe> {
  const report = await runProgram('ffprobe', ['-show_streams', '-show_format', '-of', 'json', ...buildInputArguments(filePath)]);
  const {streams, format} = reportSchema.parse(JSON.parse(report));
  // Skips cover art, and tracks in a codec that ffmpeg does not know, such as the iPhone's spatial audio.
  const tracks = streams.filter((stream) => stream.codec_name && !stream.disposition.attached_pic);
  const video = tracks.find((stream) => stream.codec_type === 'video' && stream.width > 0 && stream.height > 0);
  const audio = tracks.find((stream) => stream.codec_type === 'audio');
  if (!video) throw new UnusableVideoError(NOT_A_VIDEO_MESSAGE);
  if (isVideoTooLong(format.duration)) throw new UnusableVideoError(VIDEO_TOO_LONG_MESSAGE);
  return {
    streamIndex: video.index,
    codec: video.codec_name,
    width: video.width,
    height: video.height,
    pixelFormat: video.pix_fmt,
    pixelAspectRatio: video.sample_aspect_ratio,
    rotationDegrees: video.side_data_list.find(({rotation}) => rotation !== 0)?.rotation ?? 0,
    framesPerSecond: video.avg_frame_rate,
    isHdr: HDR_TRANSFERS.includes(video.color_transfer),
    durationSeconds: format.duration,
    bitsPerSecond: format.bit_rate,
    audio: audio && {streamIndex: audio.index, codec: audio.codec_name},
  };
}
