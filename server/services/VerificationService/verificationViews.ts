import {DOCUMENT_KINDS, type DocumentKind, type VerificationStatus} from '@repside/contract/verification';
import {and, eq, isNull, sql} from 'drizzle-orm';
import {compact} from 'es-toolkit';
import sharp from 'sharp';
import {cacheStatement} from '#server/db/queries';
import {trainerProfiles} from '#server/db/schema/trainers';
import {type DocumentRow, verificationDocuments} from '#server/db/schema/verification';
import {requireRecord} from '#server/RequestError';
import {calculateRenewalCutoff, findLatestDocument, findValidDocument} from '#server/rules/verificationStatus';
import {type ServerContext} from '#server/ServerContext';
import {recordDocumentView} from '#server/services/AuditService/auditLog';
import {type Viewer} from '#server/services/AuthService/sessions';
import {readPage} from './documentStorage';
import {findDocument} from './trainerStatus';

interface Requirement {
  kind: DocumentKind;
  latestDocument: DocumentRow | null;
  validDocument: DocumentRow | null;
  isRenewalDue: boolean;
}

export interface VerificationOverview {
  status: VerificationStatus;
  reason: string | null;
  isSuspended: boolean;
  hasRate: boolean;
  requirements: Requirement[];
  /** Every document that has not been replaced, oldest first. */
  documents: DocumentRow[];
}

interface PageImage {
  dataUri: string;
  aspectRatio: number;
  pageCount: number;
}

const getOverviewStatement = cacheStatement((db) => {
  const {userId, verification, rejectReason, suspendedAt, hourlyRateCents} = trainerProfiles;
  return db.select({verification, rejectReason, suspendedAt, hourlyRateCents, document: verificationDocuments}).from(trainerProfiles)
    .leftJoin(verificationDocuments, and(eq(verificationDocuments.trainerId, userId), isNull(verificationDocuments.replacedAt)))
    .where(eq(userId, sql.placeholder('trainerId')))
    .orderBy(verificationDocuments.sequenceNumber)
    .prepare('get_verification_overview');
});

export async function getVerificationOverview({db, clock}: ServerContext, trainerId: string): Promise<VerificationOverview> {
  const now = clock.now();
  const rows = await getOverviewStatement(db).execute({trainerId});
  const documents = compact(rows.map(({document}) => document));
  const requirements = DOCUMENT_KINDS.map((kind) => {
    const validDocument = findValidDocument(documents, kind, now) ?? null;
    const isRenewalDue = Boolean(validDocument?.validUntil && validDocument.validUntil <= calculateRenewalCutoff(now));
    return {kind, latestDocument: findLatestDocument(documents, kind) ?? null, validDocument, isRenewalDue};
  });
  const {verification: status, rejectReason: reason, suspendedAt, hourlyRateCents} = requireRecord(rows[0], 'trainer');
  return {status, reason, isSuspended: suspendedAt !== null, hasRate: hourlyRateCents > 0, requirements, documents};
}

/** Only the owner and admins may see a page. Each look is audited before the image is returned. */
export async function viewDocumentPage(context: ServerContext, viewer: Viewer, documentId: string, pageNumber: number): Promise<PageImage> {
  const row = await findDocument(context, documentId);
  const isVisible = row && (viewer.role === 'admin' || row.trainerId === viewer.id) && pageNumber <= row.pageCount;
  const document = requireRecord(isVisible ? row : undefined, 'document');
  const [page] = await Promise.all([readPage(context, documentId, pageNumber), recordDocumentView(context, viewer.id, document)]);
  const {width, height} = await sharp(page).metadata();
  return {dataUri: `data:image/jpeg;base64,${page.toString('base64')}`, aspectRatio: width / height, pageCount: document.pageCount};
}
