import {subDays} from 'date-fns/subDays';
import {asc, desc, eq, gt, lt, type SQL, sql} from 'drizzle-orm';
import {cacheStatement, getOnlyRow} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {type DocumentRow, verificationDocuments} from '#server/db/schema/verification';
import {type ServerContext} from '#server/ServerContext';

export const DOCUMENT_QUEUES = ['flagged', 'automatic'] as const;
type DocumentQueue = (typeof DOCUMENT_QUEUES)[number];

export type QueuedDocument = Pick<DocumentRow, 'id' | 'sequenceNumber' | 'kind' | 'flags' | 'expiry' | 'createdAt'> & {trainerName: string};

const AUTOMATIC_QUEUE_DAYS = 14;

const {id, sequenceNumber, kind, flags, expiry, createdAt, status, decidedById, decidedAt, replacedAt, trainerId} = verificationDocuments;

// The statuses are literals, so that generic plans can use the partial indexes.
const IS_FLAGGED = sql`${status} = 'needs_review' and ${replacedAt} is null`;
const IS_AUTOMATIC = sql`${status} = 'approved' and ${decidedById} is null and ${replacedAt} is null and ${decidedAt} > ${sql.placeholder('since')}`;

const cacheQueueStatement = (name: string, condition: SQL, order: SQL) => cacheStatement((db) =>
  db.select({id, sequenceNumber, kind, flags, expiry, createdAt, trainerName: users.name}).from(verificationDocuments)
    .innerJoin(users, eq(users.id, trainerId))
    .where(condition)
    .orderBy(order)
    .limit(sql.placeholder('limit'))
    .prepare(name));

const QUEUES = {
  flagged: {
    firstCursor: 0,
    getStatement: cacheQueueStatement('list_flagged_documents', sql`${IS_FLAGGED} and ${gt(sequenceNumber, sql.placeholder('cursor'))}`, asc(sequenceNumber)),
  },
  automatic: {
    firstCursor: Number.MAX_SAFE_INTEGER,
    getStatement: cacheQueueStatement('list_automatic_approvals', sql`${IS_AUTOMATIC} and ${lt(sequenceNumber, sql.placeholder('cursor'))}`, desc(sequenceNumber)),
  },
};

const getCountStatement = cacheStatement((db) =>
  db.select({flagged: db.$count(verificationDocuments, IS_FLAGGED), automatic: db.$count(verificationDocuments, IS_AUTOMATIC)}).from(sql`(select 1) single_row`)
    .prepare('count_queued_documents'));

/** Flagged documents come oldest first, and automatic approvals newest first. */
export function listQueuedDocuments({db, clock}: ServerContext, queue: DocumentQueue, limit: number, cursor?: number): Promise<QueuedDocument[]> {
  const {getStatement, firstCursor} = QUEUES[queue];
  return getStatement(db).execute({limit, cursor: cursor ?? firstCursor, since: subDays(clock.now(), AUTOMATIC_QUEUE_DAYS)});
}

export const countQueuedDocuments = async ({db, clock}: ServerContext): Promise<Record<DocumentQueue, number>> =>
  getOnlyRow(await getCountStatement(db).execute({since: subDays(clock.now(), AUTOMATIC_QUEUE_DAYS)}));
