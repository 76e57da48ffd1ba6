import {z} from 'zod';
import {MAX_CAPTION_LENGTH, MAX_VIDEO_BYTES, NOT_A_VIDEO_MESSAGE, VIDEO_KINDS, VIDEO_REPORT_REASONS, VIDEO_TOO_LARGE_MESSAGE} from '../videos';
import {createLineSchema, sportSchema} from './fields';

export const videoCaptionSchema = z.object({caption: createLineSchema(MAX_CAPTION_LENGTH)});

export const videoDetailsSchema = videoCaptionSchema.extend({
  /** A child for whom a guardian posts. Defaults to the caller. */
  authorId: z.uuid('Choose whose clip this is').toLowerCase().optional(),
  kind: z.enum(VIDEO_KINDS, 'Choose training or highlight'),
  sport: sportSchema,
});
export type VideoDetails = z.infer<typeof videoDetailsSchema>;

export const newVideoSchema = videoDetailsSchema.extend({
  sizeBytes: z.number().int().min(1, NOT_A_VIDEO_MESSAGE).max(MAX_VIDEO_BYTES, VIDEO_TOO_LARGE_MESSAGE),
});
export type NewVideo = z.infer<typeof newVideoSchema>;

export const videoReportSchema = z.object({reason: z.enum(VIDEO_REPORT_REASONS, 'Choose a reason')});
