import {type Role} from '@repside/contract/roles';
import {type Sport} from '@repside/contract/sports';
import {and, desc, eq, inArray, ne, sql} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {videos} from '#server/db/schema/videos';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {listHouseholdAthletes} from '#server/services/UserService/household';
import {buildListedAuthorCondition, buildPostingConsentCondition} from './videoVisibility';

export interface PostingAuthor {
  id: string;
  role: Role;
  name: string;
  /** False for a child under 13 whose guardian has not allowed posting. */
  hasPostingConsent: boolean;
  /** False for a trainer whose profile, and therefore whose videos, families cannot see. */
  isListed: boolean;
  defaultSport: Sport | null;
}

/** The users whose videos `viewer` may edit and delete: themselves and their children. */
export async function listManagedAuthorIds(context: ServerContext, viewer: Viewer): Promise<string[]> {
  const athletes = await listHouseholdAthletes(context, viewer);
  return [viewer.id, ...athletes.map(({id}) => id).filter((id) => id !== viewer.id)];
}

/** The users for whom `viewer` may post, starting with themselves. A parent account posts only for its children. */
export async function listPostingAuthors(context: ServerContext, viewer: Viewer): Promise<PostingAuthor[]> {
  const {db, clock} = context;
  const latestSport = db.select({sport: videos.sport}).from(videos).where(eq(videos.authorId, users.id)).orderBy(desc(videos.feedPosition)).limit(1);
  const columns = {
    id: users.id,
    role: users.role,
    name: users.name,
    hasPostingConsent: buildPostingConsentCondition(clock.now()),
    isListed: buildListedAuthorCondition(context),
    defaultSport: sql<Sport | null>`coalesce(${latestSport}, ${trainerProfiles.sports}[1])`,
  };
  return db.select(columns).from(users)
    .leftJoin(trainerProfiles, eq(trainerProfiles.userId, users.id))
    .where(and(inArray(users.id, await listManagedAuthorIds(context, viewer)), ne(users.role, 'parent')))
    .orderBy(ne(users.id, viewer.id), users.name);
}
