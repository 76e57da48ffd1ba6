import {and, eq} from 'drizzle-orm';
import {videoLikes, videos} from '#server/db/schema/videos';
import {requireRecord} from '#server/RequestError';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {getVideo} from './videoLists';

export async function likeVideo(context: ServerContext, viewer: Viewer, videoId: string): Promise<void> {
  await getVideo(context, viewer, videoId);
  await runTransaction(context, async ({db, clock}) => {
    // The lock keeps a concurrent deletion from violating the foreign key.
    const [video] = await db.select({id: videos.id}).from(videos).where(eq(videos.id, videoId)).for('key share');
    await db.insert(videoLikes).values({videoId: requireRecord(video, 'clip').id, userId: viewer.id, createdAt: clock.now()}).onConflictDoNothing();
  });
}

export async function unlikeVideo(context: ServerContext, viewer: Viewer, videoId: string): Promise<void> {
  await getVideo(context, viewer, videoId);
  await context.db.delete(videoLikes).where(and(eq(videoLikes.videoId, videoId), eq(videoLikes.userId, viewer.id)));
}
