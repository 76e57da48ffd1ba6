import {z} from 'zod';
import {instantSchema} from '#server/api/commonSchemas';

export const reviewSchema = z.object({
  id: z.string(),
  stars: z.number(),
  text: z.string(),
  specialties: z.array(z.string()),
  reply: z.string().nullable(),
  authorLabel: z.string(),
  createdAt: instantSchema,
  isEdited: z.boolean(),
  isOwn: z.boolean(),
  canReply: z.boolean(),
  editing: z.object({bookingId: z.string(), deadline: instantSchema}).nullable(),
}).meta({id: 'Review'});

export const ratingShape = {
  ratingAvg: z.number(),
  ratingCount: z.number(),
  starCounts: z.array(z.number()),
  specialtyCounts: z.record(z.string(), z.number()),
};
