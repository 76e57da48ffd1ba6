import {HOUR_MS} from '@repside/contract/time';
import {and, eq, isNull, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {videos} from '#server/db/schema/videos';
import {RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {isSameSecret, signValue} from '#server/services/SecretService/secrets';
import {POSTER_FILE_NAME, VIDEO_FILE_NAME} from './videoFiles';
import {buildPublicVideoCondition} from './videoVisibility';

/** `public` URLs work while anyone may watch the video, `owner` URLs while it is published, and `review` URLs while it has open reports. */
export const MEDIA_SCOPES = ['public', 'owner', 'review'] as const;
export type MediaScope = (typeof MEDIA_SCOPES)[number];

/** Relative to the API's origin. */
export interface MediaUrls {
  videoUrl: string;
  posterUrl: string;
}

interface MediaGrant {
  scope: MediaScope;
  /** Epoch milliseconds. */
  expires: number;
  signature: string;
}

const signGrant = (context: ServerContext, videoId: string, scope: MediaScope, expires: number): string =>
  signValue(context, 'video-media', `${videoId}:${scope}:${expires}`);

/** The URLs last between one and two hours. They change only on the hour, so that a refetch does not restart a player. */
export function buildMediaUrls(context: ServerContext, videoId: string, scope: MediaScope): MediaUrls {
  const expires = (Math.floor(context.clock.now().getTime() / HOUR_MS) + 2) * HOUR_MS;
  const query = `scope=${scope}&expires=${expires}&signature=${signGrant(context, videoId, scope, expires)}`;
  return {videoUrl: `/videos/${videoId}/media/${VIDEO_FILE_NAME}?${query}`, posterUrl: `/videos/${videoId}/media/${POSTER_FILE_NAME}?${query}`};
}

const getScopesStatement = cacheStatement((context: ServerContext) => context.db
  .select({
    public: buildPublicVideoCondition(context, sql.placeholder('now')),
    owner: sql<boolean>`${videos.status} = 'published'`,
    review: sql<boolean>`${videos.reportCount} > 0`,
  })
  .from(videos)
  .innerJoin(users, eq(users.id, videos.authorId))
  .leftJoin(trainerProfiles, eq(trainerProfiles.userId, users.id))
  .where(and(eq(videos.id, sql.placeholder('videoId')), isNull(users.deletedAt)))
  .prepare('get_video_media_scopes'));

/** Checks the video's current state as well as the signature, so that hiding or deleting it also revokes URLs already issued. */
export async function assertMediaAccess(context: ServerContext, videoId: string, {scope, expires, signature}: MediaGrant): Promise<void> {
  const now = context.clock.now();
  const isSigned = isSameSecret(signature, signGrant(context, videoId, scope, expires));
  if (isSigned && expires <= now.getTime()) throw new RequestError('expired', 'That link has expired');
  const [scopes] = isSigned ? await getScopesStatement(context).execute({videoId, now}) : [];
  if (!scopes?.[scope]) throw new RequestError('not_found', 'We couldn’t find that clip');
}
