import {placeTextSchema} from '@repside/contract/inputs/trainerFilters';
import {z} from 'zod';
import {instantSchema} from '#server/api/commonSchemas';
import {trainerSummarySchema} from '#server/api/trainers/trainerSchemas';

const coordinatesSchema = z.object({lat: z.number(), lng: z.number()});

export const searchAreaShape = {
  place: placeTextSchema.optional(),
  lat: z.coerce.number().min(-90).max(90).optional(),
  lng: z.coerce.number().min(-180).max(180).optional(),
};

export const placeSchema = z.object({
  label: z.string(),
  stateName: z.string(),
  isLaunched: z.boolean(),
  centre: coordinatesSchema.nullable(),
}).meta({id: 'SearchPlace'});

export const trainerResultSchema = trainerSummarySchema
  .extend({...coordinatesSchema.shape, distanceMi: z.number(), nextFreeAt: instantSchema.nullable()})
  .meta({id: 'TrainerResult'});

export const baseMapSchema = z.object({
  origin: coordinatesSchema,
  extentMi: z.number(),
  paths: z.object({foreignLand: z.string(), counties: z.string(), stateBorders: z.string(), lakes: z.string(), rivers: z.string()}),
  towns: z.array(coordinatesSchema.extend({name: z.string(), population: z.number()})),
}).meta({id: 'BaseMap'});
