import path from 'node:path';
import {type Sport} from '@repside/contract/sports';

/** Animations drawn by dev/tools/renderSampleClips.ts, already in the published format. */
export const SAMPLE_CLIP_SPORTS = {
  basketballCones: 'basketball',
  basketballOutdoor: 'basketball',
  soccerSlalom: 'soccer',
  soccerNight: 'soccer',
  baseballHit: 'baseball',
  tennisRally: 'tennis',
  volleyballSpike: 'volleyball',
  trackHurdles: 'track',
} satisfies Record<string, Sport>;

export type SampleClipName = keyof typeof SAMPLE_CLIP_SPORTS;

export const SAMPLE_CLIP_FORMAT = {width: 720, height: 1280, durationSeconds: 6};

export const resolveSampleClipPath = (name: string, extension: 'mp4' | 'jpg'): string => path.join(import.meta.dirname, `${name}.${extension}`);
