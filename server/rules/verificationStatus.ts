import {addLocalDays, DAY_MS, type LocalDate, resolveInstant} from '@repside/contract/time';
import {DOCUMENT_KINDS, type DocumentKind, type DocumentStatus, EXPIRED_REASON, RENEWAL_NOTICE_DAYS, type VerificationStatus} from '@repside/contract/verification';
import {maxBy} from 'es-toolkit';

interface DocumentState {
  sequenceNumber: number;
  kind: DocumentKind;
  status: DocumentStatus;
  reason: string | null;
  validUntil: Date | null;
}

export interface TrainerVerification {
  verification: VerificationStatus;
  rejectReason: string | null;
  verifiedUntil: Date | null;
}

/** A document is valid through the whole of its expiry day in `timeZone`. */
export const calculateValidUntil = (expiry: LocalDate, timeZone: string): Date => resolveInstant(addLocalDays(expiry, 1), 0, timeZone);

/** Renewal is due for a document whose `validUntil` is at or before the result. The extra day is the expiry day itself. */
export const calculateRenewalCutoff = (now: Date): Date => new Date(now.getTime() + (RENEWAL_NOTICE_DAYS + 1) * DAY_MS);

/** The approved, unexpired document of `kind` that lasts longest. */
export function findValidDocument<Document extends DocumentState>(documents: Document[], kind: DocumentKind, now: Date): Document | undefined {
  const validDocuments = documents.filter((document) => document.kind === kind && document.status === 'approved' && Number(document.validUntil) > Number(now));
  return maxBy(validDocuments, (document) => Number(document.validUntil));
}

export const findLatestDocument = <Document extends DocumentState>(documents: Document[], kind: DocumentKind): Document | undefined =>
  maxBy(documents.filter((document) => document.kind === kind), (document) => document.sequenceNumber);

/** A trainer is approved while each kind has a valid document, whatever the status of a renewal. */
export function deriveVerification(documents: DocumentState[], now: Date): TrainerVerification {
  const uncoveredKinds = DOCUMENT_KINDS.filter((kind) => !findValidDocument(documents, kind, now));
  if (uncoveredKinds.length === 0) {
    const lapseTimes = DOCUMENT_KINDS.map((kind) => Number(findValidDocument(documents, kind, now)?.validUntil));
    return {verification: 'approved', rejectReason: null, verifiedUntil: new Date(Math.min(...lapseTimes))};
  }

  const latestDocuments = uncoveredKinds.flatMap((kind) => findLatestDocument(documents, kind) ?? []);
  // An approved document of an uncovered kind has lapsed.
  const failedDocument = latestDocuments.find(({status}) => status === 'rejected' || status === 'approved');
  if (failedDocument) return {verification: 'rejected', rejectReason: failedDocument.reason ?? EXPIRED_REASON, verifiedUntil: null};
  const openStatus = (['needs_review', 'pending'] as const).find((status) => latestDocuments.some((document) => document.status === status));
  return {verification: openStatus ?? 'none', rejectReason: null, verifiedUntil: null};
}
