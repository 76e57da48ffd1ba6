import {z} from 'zod';

export const accountExportSchema = z.record(z.string(), z.unknown());

export const deletionPreviewSchema = z.object({
  name: z.string(),
  effects: z.array(z.string()),
  children: z.array(z.object({id: z.string(), name: z.string(), isDeleted: z.boolean(), effects: z.array(z.string())})),
}).meta({id: 'DeletionPreview'});
