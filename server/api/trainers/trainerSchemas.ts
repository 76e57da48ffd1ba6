import {sportSchema} from '@repside/contract/inputs/fields';
import {z} from 'zod';

export const trainerSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  avatarUrl: z.string().nullable(),
  sports: z.array(sportSchema),
  specialties: z.array(z.string()),
  hourlyRateCents: z.number(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  city: z.string(),
  state: z.string(),
  timeZone: z.string(),
});
