import {CONSENT_AGE} from '@repside/contract/people';
import {type AnyColumn, type Placeholder, type SQL, sql} from 'drizzle-orm';
import {consents, users} from '#server/db/schema/accounts';
import {userBlocks, videoReports, videos} from '#server/db/schema/videos';
import {type ServerContext} from '#server/ServerContext';
import {buildListedTrainerCondition} from '#server/services/TrainerService/listedTrainers';
import {buildMinimumAgeCondition, buildVisibleUserCondition} from '#server/services/UserService/userVisibility';

// These conditions need the author in `users` and a left join to `trainer_profiles`.

/** A video posted before the 13th birthday still needs the guardian's consent after it. */
export const buildPostingConsentCondition = (postedAt: Date | AnyColumn): SQL<boolean> => sql`(
  ${buildMinimumAgeCondition(CONSENT_AGE, postedAt)}
  or (select ${consents.allowsPosting} from ${consents} where ${consents.childUserId} = ${users.id}) is true
)`;

export const buildListedAuthorCondition = (context: ServerContext): SQL<boolean> =>
  sql`(${users.role} <> 'trainer' or ${buildListedTrainerCondition(context)})`;

/** True for videos that members other than the author may watch. */
export const buildPublicVideoCondition = (context: ServerContext, now: Date | Placeholder): SQL<boolean> => sql`(
  ${videos.status} = 'published' and ${buildVisibleUserCondition(now)}
  and ${buildPostingConsentCondition(videos.createdAt)} and ${buildListedAuthorCondition(context)}
)`;

/** Public videos, except those that the viewer reported and those with a block, in either direction, between viewer and author. */
export const buildViewableVideoCondition = (context: ServerContext, viewerId: string | Placeholder, now: Date | Placeholder): SQL<boolean> => sql`(
  ${buildPublicVideoCondition(context, now)}
  and ${videos.id} not in (select ${videoReports.videoId} from ${videoReports} where ${videoReports.reporterId} = ${viewerId})
  and ${videos.authorId} not in (
    select ${userBlocks.blockedId} from ${userBlocks} where ${userBlocks.blockerId} = ${viewerId}
    union all select ${userBlocks.blockerId} from ${userBlocks} where ${userBlocks.blockedId} = ${viewerId}
  )
)`;
