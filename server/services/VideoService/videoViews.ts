import {desc, eq, getTableColumns, type SQL, sql} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {videoLikes, type VideoRow, videos} from '#server/db/schema/videos';
import {type AuthorRecord, redactAuthor, type RedactedAuthor} from '#server/rules/videoAuthors';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {buildImageUrl} from '#server/services/PhotoService/images';
import {buildMediaUrls, type MediaScope, type MediaUrls} from './videoMedia';

const VIDEO_COLUMN_NAMES = ['id', 'kind', 'sport', 'caption', 'durationSeconds', 'width', 'height', 'likeCount', 'feedPosition', 'createdAt'] as const;

export const AUTHOR_COLUMNS = pick(getTableColumns(users), ['id', 'role', 'name', 'birthDate', 'timeZone', 'city', 'state', 'avatarImageId']);

export type AuthorView = Omit<RedactedAuthor, 'avatarImageId'> & {avatarUrl: string | null};

export interface VideoView extends Pick<VideoRow, (typeof VIDEO_COLUMN_NAMES)[number]>, MediaUrls {
  author: AuthorView;
  isLiked: boolean;
  /** Null unless the author is a trainer. */
  hourlyRateCents: number | null;
}

interface VideoQueryDefinition {
  name: string;
  /** May use the placeholders `viewerId` and `now`, and any that the caller passes as `parameters`. */
  condition: SQL | undefined;
  limit: number;
  scope: MediaScope;
}

export type VideoQuery = (viewer: Viewer, parameters: Record<string, unknown>) => Promise<VideoView[]>;

export function buildAuthorView(author: AuthorRecord, now: Date): AuthorView {
  const {id, role, name, location, avatarImageId} = redactAuthor(author, now);
  return {id, role, name, location, avatarUrl: buildImageUrl(avatarImageId)};
}

/** Prepares a statement that lists videos, newest first, as one viewer sees them. */
export function prepareVideoQuery(context: ServerContext, {name, condition, limit, scope}: VideoQueryDefinition): VideoQuery {
  const isLiked = sql<boolean>`(
    select true from ${videoLikes} where ${videoLikes.videoId} = ${videos.id} and ${videoLikes.userId} = ${sql.placeholder('viewerId')}
  ) is true`;
  const videoColumns = pick(getTableColumns(videos), VIDEO_COLUMN_NAMES);
  const statement = context.db.select({...videoColumns, isLiked, hourlyRateCents: trainerProfiles.hourlyRateCents, author: AUTHOR_COLUMNS})
    .from(videos)
    .innerJoin(users, eq(users.id, videos.authorId))
    .leftJoin(trainerProfiles, eq(trainerProfiles.userId, users.id))
    .where(condition)
    .orderBy(desc(videos.feedPosition))
    .limit(limit)
    .prepare(name);
  return async (viewer, parameters) => {
    const now = context.clock.now();
    const rows = await statement.execute({...parameters, viewerId: viewer.id, now});
    return rows.map((row) => ({...row, ...buildMediaUrls(context, row.id, scope), author: buildAuthorView(row.author, now)}));
  };
}
