import {hash, randomUUID} from 'node:crypto';
import {addLocalDays, getLocalDate} from '@repside/contract/time';
import {DOCUMENT_KIND_LABELS, type DocumentKind, REVIEW_FLAG_LABELS, type ReviewFlag} from '@repside/contract/verification';
import {subHours} from 'date-fns/subHours';
import {type DocumentContent, drawSampleDocument} from '#dev/samples/documents/drawSampleDocument';
import {type LocalStack} from '#dev/startLocalStack';
import {type UserRow} from '#server/db/schema/accounts';
import {auditEntries, verificationDocuments} from '#server/db/schema/verification';
import {calculateValidUntil} from '#server/rules/verificationStatus';
import {encryptFields, writePages} from '#server/services/VerificationService/documentStorage';
import {updateTrainerStatus} from '#server/services/VerificationService/trainerStatus';

export interface DocumentOptions extends Partial<DocumentContent> {
  kind: DocumentKind;
  /** With flags the document needs review; without, it is approved automatically. */
  flags?: ReviewFlag[];
  ageHours?: number;
}

/** Defaults to a document of `trainer` with a passing result, valid for a year. */
export function buildDocumentContent({clock}: LocalStack, trainer: UserRow, options: DocumentOptions): DocumentContent {
  const today = getLocalDate(clock.now(), trainer.timeZone);
  return {name: trainer.name, birthDate: trainer.birthDate, issued: addLocalDays(today, -200), expiry: addLocalDays(today, 365), result: 'Clear', ...options};
}

/** Stores a document with its verdict, without reading it, and updates the trainer's status. Returns its id. */
export async function insertDocument(stack: LocalStack, trainer: UserRow, options: DocumentOptions): Promise<string> {
  const {context} = stack;
  const {kind, flags = [], ageHours = 0} = options;
  const content = buildDocumentContent(stack, trainer, options);
  const {name, birthDate, expiry, result} = content;
  const id = randomUUID();
  const createdAt = subHours(context.clock.now(), ageHours);
  const page = await drawSampleDocument(content);
  await writePages(context, id, [page]);
  await context.db.insert(verificationDocuments).values({
    id,
    trainerId: trainer.id,
    kind,
    pageCount: 1,
    fileHash: hash('sha256', page),
    pictureHash: hash('sha256', page),
    extracted: encryptFields(context, id, {name, expiry, birthDate: kind === 'id' ? birthDate : null, result: kind === 'id' ? null : result}),
    flags,
    expiry,
    validUntil: calculateValidUntil(expiry, trainer.timeZone),
    status: flags[0] ? 'needs_review' : 'approved',
    reason: flags[0] && REVIEW_FLAG_LABELS[flags[0]],
    decidedAt: createdAt,
    createdAt,
  });
  const action = flags[0] ? 'document_flagged' : 'document_approved';
  await context.db.insert(auditEntries).values({action, subjectUserId: trainer.id, refId: id, detail: DOCUMENT_KIND_LABELS[kind], createdAt});
  await updateTrainerStatus(context, trainer.id);
  return id;
}
