import {sportSchema} from '@repside/contract/inputs/fields';
import {ROLES} from '@repside/contract/roles';
import {VIDEO_KINDS, VIDEO_STATUSES} from '@repside/contract/videos';
import {z} from 'zod';
import {createCursorSchema, instantSchema} from '#server/api/commonSchemas';

export const videoCursorQuerySchema = z.object({cursor: createCursorSchema(z.tuple([z.coerce.number().int()]))});

export const videoAuthorSchema = z.object({
  id: z.string(),
  role: z.enum(ROLES),
  name: z.string(),
  location: z.string(),
  avatarUrl: z.string().nullable(),
}).meta({id: 'VideoAuthor'});

const baseVideoSchema = z.object({
  id: z.string(),
  kind: z.enum(VIDEO_KINDS),
  sport: sportSchema,
  caption: z.string(),
  durationSeconds: z.number(),
  likeCount: z.number(),
  createdAt: instantSchema,
});

export const videoSchema = baseVideoSchema.extend({
  author: videoAuthorSchema,
  hourlyRateCents: z.number().nullable(),
  isLiked: z.boolean(),
  feedPosition: z.number(),
  width: z.number(),
  height: z.number(),
  videoUrl: z.string(),
  posterUrl: z.string(),
}).meta({id: 'Video'});

export const managedVideoSchema = baseVideoSchema.extend({
  authorId: z.string(),
  authorName: z.string(),
  status: z.enum(VIDEO_STATUSES),
  failureReason: z.string().nullable(),
  posterUrl: z.string().nullable(),
}).meta({id: 'ManagedVideo'});

export const postingAuthorSchema = z.object({
  id: z.string(),
  role: z.enum(ROLES),
  name: z.string(),
  hasPostingConsent: z.boolean(),
  isListed: z.boolean(),
  defaultSport: sportSchema.nullable(),
}).meta({id: 'PostingAuthor'});

export const reportedVideoSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  caption: z.string(),
  sport: sportSchema,
  isHidden: z.boolean(),
  reportCount: z.number(),
  reasons: z.array(z.string()),
  reportedAt: instantSchema,
  videoUrl: z.string(),
  posterUrl: z.string(),
}).meta({id: 'ReportedVideo'});
