import {AUDIT_ACTIONS} from '@repside/contract/audit';
import {DOCUMENT_KINDS, REVIEW_FLAGS, VERIFICATION_STATUSES} from '@repside/contract/verification';
import {z} from 'zod';
import {createCursorSchema, instantSchema} from '#server/api/commonSchemas';
import {documentSchema} from '#server/api/verification/verificationSchemas';

export const DESK_PAGE_SIZE = 20;

export const numberCursorSchema = createCursorSchema(z.tuple([z.coerce.number().int()]));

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
  counts: z.object({flagged: z.number(), automatic: z.number(), problems: z.number(), refunds: z.number(), reviews: z.number(), videos: z.number()}),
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
  isDeleted: z.boolean(),
}).meta({id: 'TrainerDirectoryEntry'});

export const trainerRecordSchema = z.object({
  trainer: z.object({...directoryEntrySchema.shape, username: z.string().nullable(), email: z.string().nullable(), avatarUrl: z.string().nullable()}),
  documents: z.array(documentSchema),
  history: z.array(auditEntrySchema),
}).meta({id: 'TrainerRecord'});

export const problemReportSchema = z.object({
  id: z.number(),
  bookingId: z.string(),
  athleteName: z.string(),
  trainerId: z.string(),
  trainerName: z.string(),
  payerName: z.string(),
  startAt: instantSchema,
  timeZone: z.string(),
  paidCents: z.number(),
  description: z.string(),
  reportedAt: instantSchema,
}).meta({id: 'ProblemReport'});

export const owedRefundSchema = z.object({
  id: z.string(),
  startAt: instantSchema,
  timeZone: z.string(),
  amountCents: z.number(),
  payerName: z.string(),
  payerEmail: z.string().nullable(),
  paymentId: z.string().nullable(),
  isDisputed: z.boolean(),
}).meta({id: 'OwedRefund'});

export const reportedReviewSchema = z.object({
  id: z.string(),
  trainerId: z.string(),
  trainerName: z.string(),
  authorLabel: z.string(),
  stars: z.number(),
  text: z.string(),
  reply: z.string().nullable(),
  reportCount: z.number(),
  reasons: z.array(z.string()),
  reportedAt: instantSchema,
}).meta({id: 'ReportedReview'});
