import {DOCUMENT_KINDS, DOCUMENT_STATUSES, VERIFICATION_STATUSES} from '@repside/contract/verification';
import {z} from 'zod';
import {instantSchema} from '#server/api/commonSchemas';

export const documentSchema = z.object({
  id: z.string(),
  kind: z.enum(DOCUMENT_KINDS),
  status: z.enum(DOCUMENT_STATUSES),
  reason: z.string().nullable(),
  expiry: z.string().nullable(),
  pageCount: z.number(),
  createdAt: instantSchema,
}).meta({id: 'VerificationDocument'});

const requirementSchema = z.object({
  kind: z.enum(DOCUMENT_KINDS),
  latestDocument: documentSchema.nullable(),
  validDocument: documentSchema.nullable(),
  isRenewalDue: z.boolean(),
}).meta({id: 'VerificationRequirement'});

export const verificationOverviewSchema = z.object({
  status: z.enum(VERIFICATION_STATUSES),
  reason: z.string().nullable(),
  isSuspended: z.boolean(),
  hasRate: z.boolean(),
  requirements: z.array(requirementSchema),
}).meta({id: 'VerificationOverview'});
