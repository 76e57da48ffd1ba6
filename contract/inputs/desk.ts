import {z} from 'zod';
import {createLineSchema, localDateSchema, nameSchema} from './fields';

export const MAX_REASON_LENGTH = 300;

export const reasonInputSchema = z.object({reason: createLineSchema(MAX_REASON_LENGTH, 'Give a reason')});

/** `trainerName` and `trainerBirthDate` are what the admin compared the document with. */
export const approvalInputSchema = z.object({expiry: localDateSchema, trainerName: nameSchema, trainerBirthDate: localDateSchema});
export type ApprovalInput = z.infer<typeof approvalInputSchema>;
