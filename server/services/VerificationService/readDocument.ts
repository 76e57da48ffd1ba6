import {getLocalDate} from '@repside/contract/time';
import {DOCUMENT_KIND_NOUNS, EXPIRED_REASON, REVIEW_FLAG_LABELS, type ReviewFlag} from '@repside/contract/verification';
import {range} from 'es-toolkit';
import {type UserRow} from '#server/db/schema/accounts';
import {type DocumentRow} from '#server/db/schema/verification';
import {judgeDocument, type Verdict} from '#server/rules/documents/judgeDocument';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {matchesErasedSuspension} from '#server/services/AccountService/suspensionFingerprints';
import {listAdminIds} from '#server/services/DeskService/admins';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {getUser} from '#server/services/UserService/getAccount';
import {hasEarlierConcern, listOtherUploaders} from './documentHistory';
import {encryptFields, readPage} from './documentStorage';
import {judgePages} from './judgePages';
import {recordDecision} from './recordDecision';
import {enqueueReading, findDocument, lockTrainer} from './trainerStatus';

const awaitsReading = (document: DocumentRow | undefined): document is DocumentRow => document?.status === 'pending' && !document.replacedAt;

async function judgeStoredPages(context: ServerContext, document: DocumentRow, trainer: UserRow): Promise<Verdict> {
  const claim = {kind: document.kind, name: trainer.name, birthDate: trainer.birthDate};
  const today = getLocalDate(context.clock.now(), trainer.timeZone);
  const pages = await Promise.all(range(document.pageCount).map((index) => readPage(context, document.id, index + 1)));
  try {
    return await judgePages(context.files, pages, claim, today);
  } catch (error) {
    // Retrying would keep the document pending, where no admin sees it.
    context.logger.warn({err: error}, 'document reading failed');
    return judgeDocument([], claim, today);
  }
}

async function addHistoryFlags(transaction: ServerContext, trainer: UserRow, document: DocumentRow, verdict: Verdict): Promise<Verdict> {
  const flags: ReviewFlag[] = [...verdict.flags];
  if ((await listOtherUploaders(transaction, document)).length > 0) flags.push('duplicate_file');
  if (await hasEarlierConcern(transaction, trainer, document)) flags.push('earlier_concern');
  if (await matchesErasedSuspension(transaction, trainer)) flags.push('erased_suspension');
  return {...verdict, flags, status: verdict.status === 'approved' && flags.length > 0 ? 'needs_review' : verdict.status};
}

async function recordVerdict(transaction: ServerContext, trainer: UserRow, document: DocumentRow, {status, flags, fields}: Verdict): Promise<void> {
  const flagLabel = flags[0] ? REVIEW_FLAG_LABELS[flags[0]] : null;
  const reason = status === 'rejected' ? EXPIRED_REASON : flagLabel;
  const extracted = encryptFields(transaction, document.id, fields);
  // A second reading keeps the stored expiry, which an admin may have corrected.
  const expiry = document.expiry ?? fields.expiry;
  await recordDecision(transaction, trainer, document, {status, reason, flags, extracted, expiry, decidedById: null});
  if (status !== 'needs_review') return;
  await sendNotice(transaction, {
    userIds: await listAdminIds(transaction),
    category: 'account',
    type: 'document_queued',
    refId: document.id,
    title: 'A document needs review',
    text: `${trainer.name}’s ${DOCUMENT_KIND_NOUNS[document.kind]} is waiting at the desk.`,
    path: `/desk/documents/${document.id}`,
  });
}

export async function readDocument(context: ServerContext, {documentId}: {documentId: string}): Promise<void> {
  const document = await findDocument(context, documentId);
  if (!awaitsReading(document)) return;
  const claimant = await getUser(context, document.trainerId);
  const verdict = await judgeStoredPages(context, document, claimant);

  await runTransaction(context, async (transaction) => {
    const trainer = await lockTrainer(transaction, document.trainerId);
    if (!awaitsReading(await findDocument(transaction, documentId))) return;
    const hasProfileChanged = trainer.name !== claimant.name || trainer.birthDate !== claimant.birthDate;
    if (hasProfileChanged) await enqueueReading(transaction, documentId);
    else await recordVerdict(transaction, trainer, document, await addHistoryFlags(transaction, trainer, document, verdict));
  });
}
