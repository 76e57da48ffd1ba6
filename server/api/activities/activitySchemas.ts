import {NOTICE_CATEGORIES} from '@repside/contract/events';
import {z} from 'zod';
import {instantSchema} from '#server/api/commonSchemas';

export const activitySchema = z.object({
  id: z.number(),
  category: z.enum(NOTICE_CATEGORIES),
  type: z.string(),
  title: z.string(),
  text: z.string(),
  path: z.string(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
}).meta({id: 'Activity'});
