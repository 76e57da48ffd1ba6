import {AUDIT_ACTIONS} from '@repside/contract/audit';
import {DOCUMENT_KINDS, REVIEW_FLAGS, VERIFICATION_STATUSES} from '@repside/contract/verification';
import {z} from 'zod';
import {instantSchema} from '#server/api/commonSchemas';
import {documentSchema} from '#server/api/verification/verificationSchemas';

const flagsSchema = z.array(z.enum(REVIEW_FLAGS));

export const queuedDocumentSchema = z.object({
  id: z.string(),
  kind: z.enum(DOCUMENT_KINDS),
  trainerName: z.string(),
  flags: flagsSchema,
  expiry: z.string().nullable(),
  createdAt: instantSchema,
}).meta({id: 'QueuedDocument'});

export const deskOverviewSchema = z.object({
  counts: z.object({flagged: z.number(), automatic: z.number(), problems: z.number(), reviews: z.number(), videos: z.number()}),
  oldestDocument: queuedDocumentSchema.nullable(),
}).meta({id: 'DeskOverview'});

export const documentCaseSchema = z.object({
  document: documentSchema,
  trainer: z.object({id: z.string(), name: z.string(), birthDate: z.string(), city: z.string(), state: z.string()}),
  flags: flagsSchema,
  extracted: z.object({name: z.string().nullable(), birthDate: z.string().nullable(), result: z.string().nullable(), expiry: z.string().nullable()}).nullable(),
  otherUploaders: z.array(z.object({id: z.string(), name: z.string()})),
  isReplaced: z.boolean(),
  canApprove: z.boolean(),
  canReject: z.boolean(),
}).meta({id: 'DocumentCase'});

export const auditEntrySchema = z.object({
  id: z.number(),
  action: z.enum(AUDIT_ACTIONS),
  actorName: z.string().nullable(),
  subjectName: z.string(),
  detail: z.string(),
  createdAt: instantSchema,
}).meta({id: 'AuditEntry'});

export const directoryEntrySchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  state: z.string(),
  verification: z.enum(VERIFICATION_STATUSES),
  isSuspended: z.boolean(),
}).meta({id: 'TrainerDirectoryEntry'});

export const trainerRecordSchema = z.object({
  trainer: z.object({...directoryEntrySchema.shape, username: z.string().nullable(), email: z.string().nullable(), avatarUrl: z.string().nullable()}),
  documents: z.array(documentSchema),
  history: z.array(auditEntrySchema),
}).meta({id: 'TrainerRecord'});
