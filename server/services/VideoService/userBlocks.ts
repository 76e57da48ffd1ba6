import {and, desc, eq} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {userBlocks, videos} from '#server/db/schema/videos';
import {RequestError, requireRecord} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';
import {AUTHOR_COLUMNS, type AuthorView, buildAuthorView} from './videoViews';
import {buildPublicVideoCondition} from './videoVisibility';

const BLOCK_LIMIT: RateLimit = {name: 'user-block', maxCount: 60, windowMinutes: 60};

/** Only the author of a public video can be blocked. Otherwise the list of blocks would reveal the name behind any id. */
export async function blockAuthor(context: ServerContext, viewer: Viewer, authorId: string): Promise<void> {
  const {db, clock} = context;
  if (authorId === viewer.id) throw new RequestError('invalid_input', 'You can’t block yourself');
  await consumeRateLimit(context, BLOCK_LIMIT, viewer.id);
  const [video] = await db.select({id: videos.id}).from(videos)
    .innerJoin(users, eq(users.id, videos.authorId))
    .leftJoin(trainerProfiles, eq(trainerProfiles.userId, users.id))
    .where(and(eq(videos.authorId, authorId), buildPublicVideoCondition(context, clock.now())))
    .limit(1);
  requireRecord(video, 'account');
  await db.insert(userBlocks).values({blockerId: viewer.id, blockedId: authorId, createdAt: clock.now()}).onConflictDoNothing();
}

export async function unblockAuthor({db}: ServerContext, viewer: Viewer, authorId: string): Promise<void> {
  await db.delete(userBlocks).where(and(eq(userBlocks.blockerId, viewer.id), eq(userBlocks.blockedId, authorId)));
}

export async function listBlockedAuthors({db, clock}: ServerContext, blockerId: string): Promise<AuthorView[]> {
  const now = clock.now();
  const authors = await db.select(AUTHOR_COLUMNS).from(userBlocks)
    .innerJoin(users, eq(users.id, userBlocks.blockedId))
    .where(and(eq(userBlocks.blockerId, blockerId), buildVisibleUserCondition(now)))
    .orderBy(desc(userBlocks.createdAt));
  return authors.map((author) => buildAuthorView(author, now));
}
