import {type VerificationStatus} from '@repside/contract/verification';
import {and, eq, isNull, type SQL, sql} from 'drizzle-orm';
import {type Database} from '#server/db/connection';
import {buildWordPatterns, cacheStatement} from '#server/db/queries';
import {identities, type UserRow, users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {requireRecord} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {type AuditEntry, listAuditEntries} from '#server/services/AuditService/auditLog';
import {buildImageUrl} from '#server/services/PhotoService/images';
import {getVerificationOverview, type VerificationOverview} from '#server/services/VerificationService/verificationViews';

interface DirectoryEntry extends Pick<UserRow, 'id' | 'name' | 'username' | 'city' | 'state'> {
  verification: VerificationStatus;
  isSuspended: boolean;
  isDeleted: boolean;
}

interface DirectoryFilter {
  /** Part of a name or username, or a whole e-mail address. */
  text: string;
  onlySuspended: boolean;
  /** The last entry of the previous page. */
  afterId?: string;
}

interface TrainerRecord {
  trainer: DirectoryEntry & {email: string | null; avatarUrl: string | null};
  documents: VerificationOverview['documents'];
  history: AuditEntry[];
}

const HISTORY_COUNT = 5;

const {id, name, username, city, state} = users;
const IS_SUSPENDED = sql<boolean>`${trainerProfiles.suspendedAt} is not null`;
// A deleted account can be suspended until it is erased, so that deletion does not evade a complaint.
const IS_TRAINER = sql`${users.role} = 'trainer' and ${users.erasedAt} is null`;
const ENTRY_COLUMNS = {
  id,
  name: sql<string>`coalesce(${users.formerName}, ${name})`,
  username,
  city,
  state,
  verification: trainerProfiles.verification,
  isSuspended: IS_SUSPENDED,
  isDeleted: sql<boolean>`${users.deletedAt} is not null`,
};

const getTrainerStatement = cacheStatement((db) => db.select({...ENTRY_COLUMNS, email: identities.email, avatarImageId: users.avatarImageId}).from(users)
  .innerJoin(trainerProfiles, eq(trainerProfiles.userId, id))
  .leftJoin(identities, eq(identities.id, users.authId))
  .where(and(eq(id, sql.placeholder('trainerId')), IS_TRAINER))
  .prepare('get_trainer_record'));

function buildTextCondition(db: Database, text: string): SQL | undefined {
  if (/^\S+@\S+$/.test(text)) return eq(users.authId, db.select({id: identities.id}).from(identities).where(eq(identities.email, text.toLowerCase())));
  return and(isNull(users.deletedAt), ...buildWordPatterns(text).map((pattern) => sql`(${name} || ' @' || ${username}) ilike ${pattern}`));
}

/** Every trainer, listed or not, by name. Only an e-mail address finds a deleted account. */
export function searchTrainerDirectory({db}: ServerContext, {text, onlySuspended, afterId}: DirectoryFilter, limit: number): Promise<DirectoryEntry[]> {
  const isAfterCursor = afterId ? sql`(${name}, ${id}) > ((select previous.name from users previous where previous.id = ${afterId}), ${afterId})` : undefined;
  return db.select(ENTRY_COLUMNS).from(users)
    .innerJoin(trainerProfiles, eq(trainerProfiles.userId, id))
    .where(and(IS_TRAINER, buildTextCondition(db, text), onlySuspended ? IS_SUSPENDED : undefined, isAfterCursor))
    .orderBy(name, id)
    .limit(limit);
}

export async function getTrainerRecord(context: ServerContext, trainerId: string): Promise<TrainerRecord> {
  const [[row], {documents}, history] = await Promise.all([
    getTrainerStatement(context.db).execute({trainerId}),
    getVerificationOverview(context, trainerId),
    listAuditEntries(context, {subjectUserId: trainerId, limit: HISTORY_COUNT}),
  ]);
  const trainer = requireRecord(row, 'trainer');
  return {trainer: {...trainer, avatarUrl: buildImageUrl(trainer.avatarImageId)}, documents, history};
}
