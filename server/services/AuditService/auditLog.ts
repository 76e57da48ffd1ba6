import {type AuditAction} from '@repside/contract/audit';
import {DOCUMENT_KIND_LABELS} from '@repside/contract/verification';
import {and, desc, eq, lt, type SQL, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {auditEntries, type DocumentRow} from '#server/db/schema/verification';
import {type ServerContext} from '#server/ServerContext';

export interface AuditEntry {
  id: number;
  action: AuditAction;
  actorName: string | null;
  subjectName: string;
  detail: string;
  createdAt: Date;
}

const actors = alias(users, 'actors');

const cacheListStatement = (name: string, condition?: SQL) => cacheStatement((db) => {
  const {id, action, detail, createdAt} = auditEntries;
  return db.select({id, action, detail, createdAt, actorName: actors.name, subjectName: users.name}).from(auditEntries)
    .innerJoin(users, eq(users.id, auditEntries.subjectUserId))
    .leftJoin(actors, eq(actors.id, auditEntries.actorId))
    .where(and(condition, lt(id, sql.placeholder('beforeId'))))
    .orderBy(desc(id))
    .limit(sql.placeholder('limit'))
    .prepare(name);
});

const getListStatement = cacheListStatement('list_audit_entries');
const getSubjectListStatement = cacheListStatement('list_subject_audit_entries', eq(auditEntries.subjectUserId, sql.placeholder('subjectUserId')));

/** Call it inside the transaction of the decision. */
export async function recordAuditEntry({db, clock}: ServerContext, entry: Omit<typeof auditEntries.$inferInsert, 'createdAt'>): Promise<void> {
  await db.insert(auditEntries).values({...entry, createdAt: clock.now()}).onConflictDoNothing();
}

/** One look takes several requests, for the text and for each page, so a unique index merges those of the same minute. */
export async function recordDocumentView(context: ServerContext, actorId: string, document: DocumentRow): Promise<void> {
  const {id: refId, trainerId: subjectUserId, kind} = document;
  await recordAuditEntry(context, {actorId, action: 'document_viewed', subjectUserId, refId, detail: DOCUMENT_KIND_LABELS[kind]});
}

/** Newest first. */
export function listAuditEntries({db}: ServerContext, filter: {limit: number; beforeId?: number; subjectUserId?: string}): Promise<AuditEntry[]> {
  const {limit, subjectUserId, beforeId = Number.MAX_SAFE_INTEGER} = filter;
  return (subjectUserId ? getSubjectListStatement : getListStatement)(db).execute({limit, beforeId, subjectUserId});
}
