import {z} from 'zod';

export const accountExportSchema = z.record(z.string(), z.unknown());

export const cancellationCostSchema = z.object({
  requestCount: z.number(),
  givenSessionCount: z.number(),
  bookedSessionCount: z.number(),
  paidCents: z.number(),
  refundCents: z.number(),
}).meta({id: 'CancellationCost'});

export const deletionPreviewSchema = z.object({
  name: z.string(),
  effects: z.array(z.string()),
  children: z.array(z.object({id: z.string(), name: z.string(), isDeleted: z.boolean(), effects: z.array(z.string())})),
  cost: cancellationCostSchema,
}).meta({id: 'DeletionPreview'});
