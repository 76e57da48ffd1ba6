import {MEGABYTE} from './limits';

export const MAX_VIDEO_SECONDS = 90;
export const MAX_VIDEO_BYTES = 200 * MEGABYTE;
export const MAX_CAPTION_LENGTH = 200;
export const FEED_RADIUS_MI = 50;

/** 720p in either orientation. */
export const VIDEO_LONG_SIDE_PIXELS = 1280;
export const VIDEO_SHORT_SIDE_PIXELS = 720;

export const VIDEO_TOO_LONG_MESSAGE = `That clip is over ${MAX_VIDEO_SECONDS} seconds. Trim it and try again.`;
export const VIDEO_TOO_LARGE_MESSAGE = `That clip is over ${MAX_VIDEO_BYTES / MEGABYTE} MB. Trim it and try again.`;
export const NOT_A_VIDEO_MESSAGE = 'That file isn’t a video we can play. Choose an MP4, MOV or WebM clip.';

/** Rounds first, because a camera that stops at the limit records a few frames more. */
export const isVideoTooLong = (durationSeconds: number): boolean => Math.round(durationSeconds) > MAX_VIDEO_SECONDS;

export const VIDEO_KIND_LABELS = {training: 'Training', highlight: 'Highlight'} as const;
export type VideoKind = keyof typeof VIDEO_KIND_LABELS;
export const VIDEO_KINDS = Object.keys(VIDEO_KIND_LABELS) as VideoKind[];

/** `hidden` awaits an admin's review; `removed` is the admin's decision. */
export const VIDEO_STATUSES = ['uploading', 'processing', 'published', 'hidden', 'failed', 'removed'] as const;
export type VideoStatus = (typeof VIDEO_STATUSES)[number];

export const VIDEO_REPORT_REASON_LABELS = {
  child_safety: 'Puts a child at risk',
  inappropriate: 'Sexual or violent content',
  bullying: 'Bullying or hate',
  unsafe: 'Dangerous training',
  privacy: 'Shows someone without permission',
  spam: 'Spam or not about sport',
} as const;
export type VideoReportReason = keyof typeof VIDEO_REPORT_REASON_LABELS;
export const VIDEO_REPORT_REASONS = Object.keys(VIDEO_REPORT_REASON_LABELS) as VideoReportReason[];
