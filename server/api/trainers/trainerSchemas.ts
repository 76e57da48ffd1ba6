import {sportSchema} from '@repside/contract/inputs/fields';
import {GENDERS, LEVELS} from '@repside/contract/trainers';
import {z} from 'zod';
import {locationSchema} from '#server/api/availability/availabilitySchemas';
import {instantSchema} from '#server/api/commonSchemas';
import {ratingShape, reviewSchema} from '#server/api/reviews/reviewSchemas';
import {videoSchema} from '#server/api/videos/videoSchemas';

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

export const trainerProfileSchema = trainerSummarySchema.extend({
  ...ratingShape,
  headline: z.string(),
  bio: z.string(),
  minAge: z.number(),
  maxAge: z.number(),
  levels: z.array(z.enum(LEVELS)),
  experienceYears: z.number(),
  credentials: z.array(z.string()),
  gender: z.enum(GENDERS).nullable(),
  travelRadiusMi: z.number(),
  isListed: z.boolean(),
  isFavourite: z.boolean(),
  shareUrl: z.string(),
  figures: z.object({sessionCount: z.number(), repeatClientCount: z.number(), replyMinutes: z.number().nullable()}),
  locations: z.array(locationSchema),
  week: z.array(z.object({date: z.string(), startCount: z.number()})),
  nextFreeAt: instantSchema.nullable(),
  reviews: z.array(reviewSchema),
  videos: z.array(videoSchema),
}).meta({id: 'TrainerProfile'});
