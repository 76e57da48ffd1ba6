import {VIDEO_LONG_SIDE_PIXELS, VIDEO_SHORT_SIDE_PIXELS} from '@repside/contract/videos';

export interface FrameSize {
  width: number;
  height: number;
}

/** `width` and `height` are the coded size, before `pixelAspectRatio` and `rotationDegrees` apply. */
export interface VideoProbe extends FrameSize {
  streamIndex: number;
  codec: string;
  pixelFormat: string;
  pixelAspectRatio: number;
  rotationDegrees: number;
  framesPerSecond: number;
  isHdr: boolean;
  /** 0 when the container does not state it, as in a WebM recorded by a browser. The same holds for `bitsPerSecond`. */
  durationSeconds: number;
  bitsPerSecond: number;
  audio: {streamIndex: number; codec: string} | undefined;
}

export const MAX_FRAMES_PER_SECOND = 60;
const MAX_REMUX_BITS_PER_SECOND = 8_000_000;
const PLAYABLE_PIXEL_FORMATS = ['yuv420p', 'yuvj420p'];

export function calculateDisplaySize({width, height, pixelAspectRatio, rotationDegrees}: VideoProbe): FrameSize {
  const stretchedWidth = Math.max(1, Math.round(width * pixelAspectRatio));
  return Math.abs(rotationDegrees) % 180 === 90 ? {width: height, height: stretchedWidth} : {width: stretchedWidth, height};
}

/** Fits `size` into 720p without enlarging it. Both sides are even, as 4:2:0 chroma requires. */
export function calculateOutputSize({width, height}: FrameSize): FrameSize {
  const scale = Math.min(1, VIDEO_LONG_SIDE_PIXELS / Math.max(width, height), VIDEO_SHORT_SIDE_PIXELS / Math.min(width, height));
  const scaleSide = (pixels: number): number => Math.max(2, 2 * Math.floor(Math.round(pixels * scale) / 2));
  return {width: scaleSide(width), height: scaleSide(height)};
}

/** True when every player can stream the video track as it is. A rotation is no obstacle: remuxing keeps the display matrix. */
export function canRemux(probe: VideoProbe): boolean {
  const outputSize = calculateOutputSize(probe);
  return probe.codec === 'h264'
    && PLAYABLE_PIXEL_FORMATS.includes(probe.pixelFormat)
    && !probe.isHdr
    && probe.pixelAspectRatio === 1
    && outputSize.width === probe.width
    && outputSize.height === probe.height
    && Math.round(probe.framesPerSecond) <= MAX_FRAMES_PER_SECOND
    && probe.bitsPerSecond > 0
    && probe.bitsPerSecond <= MAX_REMUX_BITS_PER_SECOND;
}
