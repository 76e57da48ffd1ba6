import {EARTH_RADIUS_MI} from '@repside/contract/geo';
import {type Sport} from '@repside/contract/sports';
import {FEED_RADIUS_MI} from '@repside/contract/videos';
import {and, count, eq, lt, type SQL, sql, sum} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {videos} from '#server/db/schema/videos';
import {requireRecord} from '#server/RequestError';
import {buildPage, type Page} from '#server/rules/paging';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {listManagedAuthorIds} from './postingAuthors';
import {AUTHOR_COLUMNS, type AuthorView, buildAuthorView, prepareVideoQuery, type VideoQuery, type VideoView} from './videoViews';
import {buildViewableVideoCondition} from './videoVisibility';

interface AuthorPage extends Page<VideoView> {
  author: AuthorView;
  sports: Sport[];
  videoCount: number;
  likeCount: number;
}

const FEED_PAGE_SIZE = 6;
const AUTHOR_PAGE_SIZE = 12;
export const MAX_FEED_POSITION = Number.MAX_SAFE_INTEGER;

const isBeforeCursor = lt(videos.feedPosition, sql.placeholder('beforePosition'));
const isByAuthor = eq(videos.authorId, sql.placeholder('authorId'));
const hasVideoId = eq(videos.id, sql.placeholder('videoId'));

// The spherical law of cosines. Athletes' videos have no location and reach everyone: a radius would let a viewer trilaterate a child.
const isInFeedRange = sql`(${videos.lat} is null or
  sind(${videos.lat}) * sind(${sql.placeholder('lat')})
  + cosd(${videos.lat}) * cosd(${sql.placeholder('lat')}) * cosd(${videos.lng} - ${sql.placeholder('lng')}) >= ${Math.cos(FEED_RADIUS_MI / EARTH_RADIUS_MI)}
)`;

const buildViewerCondition = (context: ServerContext): SQL => buildViewableVideoCondition(context, sql.placeholder('viewerId'), sql.placeholder('now'));

const cachePublicQuery = (name: string, limit: number, ...conditions: SQL[]): ((context: ServerContext) => VideoQuery) =>
  cacheStatement((context: ServerContext) =>
    prepareVideoQuery(context, {name, limit, scope: 'public', condition: and(...conditions, buildViewerCondition(context))}));

const getFeedQuery = cachePublicQuery('list_feed', FEED_PAGE_SIZE + 1, isBeforeCursor, isInFeedRange);
const getSportFeedQuery = cachePublicQuery('list_sport_feed', FEED_PAGE_SIZE + 1, isBeforeCursor, isInFeedRange, eq(videos.sport, sql.placeholder('sport')));
const getAuthorQuery = cachePublicQuery('list_author_videos', AUTHOR_PAGE_SIZE + 1, isBeforeCursor, isByAuthor);
const getPublicVideoQuery = cachePublicQuery('get_public_video', 1, hasVideoId);

const getManagedVideoQuery = cacheStatement((context: ServerContext) => prepareVideoQuery(context, {
  name: 'get_managed_video',
  limit: 1,
  scope: 'owner',
  condition: and(hasVideoId, eq(videos.status, 'published'), sql`${videos.authorId} = any(${sql.placeholder('authorIds')})`),
}));

const getAuthorTotalsStatement = cacheStatement((context: ServerContext) => context.db
  .select({
    author: AUTHOR_COLUMNS,
    sports: sql<Sport[]>`array_agg(distinct ${videos.sport})`,
    videoCount: count(),
    likeCount: sum(videos.likeCount).mapWith(Number),
  })
  .from(videos)
  .innerJoin(users, eq(users.id, videos.authorId))
  .leftJoin(trainerProfiles, eq(trainerProfiles.userId, users.id))
  .where(and(isByAuthor, buildViewerCondition(context)))
  .groupBy(users.id)
  .prepare('get_author_video_totals'));

export async function listFeed(context: ServerContext, viewer: Viewer, sport?: Sport, beforePosition: number = MAX_FEED_POSITION): Promise<Page<VideoView>> {
  const runQuery = sport ? getSportFeedQuery(context) : getFeedQuery(context);
  const rows = await runQuery(viewer, {sport, beforePosition, lat: viewer.lat, lng: viewer.lng});
  return buildPage(rows, FEED_PAGE_SIZE, (video) => [video.feedPosition]);
}

/** The author's newest videos, for a profile. */
export async function listAuthorVideos(context: ServerContext, viewer: Viewer, authorId: string): Promise<VideoView[]> {
  return (await getAuthorQuery(context)(viewer, {authorId, beforePosition: MAX_FEED_POSITION})).slice(0, AUTHOR_PAGE_SIZE);
}

/** A user has a page only while `viewer` can see one of their videos, so an id alone reveals nobody. */
export async function getAuthorPage(context: ServerContext, viewer: Viewer, authorId: string, beforePosition: number = MAX_FEED_POSITION): Promise<AuthorPage> {
  const now = context.clock.now();
  const [[totals], rows] = await Promise.all([
    getAuthorTotalsStatement(context).execute({authorId, viewerId: viewer.id, now}),
    getAuthorQuery(context)(viewer, {authorId, beforePosition}),
  ]);
  const {author, ...figures} = requireRecord(totals, 'page');
  return {...figures, ...buildPage(rows, AUTHOR_PAGE_SIZE, (video) => [video.feedPosition]), author: buildAuthorView(author, now)};
}

/** Authors and their guardians also get a published video that is not public, such as one by a trainer awaiting verification. */
export async function getVideo(context: ServerContext, viewer: Viewer, videoId: string): Promise<VideoView> {
  const [publicVideo] = await getPublicVideoQuery(context)(viewer, {videoId});
  if (publicVideo) return publicVideo;
  const [managedVideo] = await getManagedVideoQuery(context)(viewer, {videoId, authorIds: await listManagedAuthorIds(context, viewer)});
  return requireRecord(managedVideo, 'clip');
}
