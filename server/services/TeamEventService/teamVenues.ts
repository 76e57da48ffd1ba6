import {and, count, desc, eq, max, ne} from 'drizzle-orm';
import {uniqBy} from 'es-toolkit';
import {type TeamEventRow, teamEvents} from '#server/db/schema/teams';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {requireTeamRole} from '#server/services/TeamService/teamAccess';

type Venue = Pick<TeamEventRow, 'locationName' | 'locationAddress' | 'timeZone'>;

const MAX_VENUE_COUNT = 10;

/** Most used first. */
export async function listTeamVenues(context: ServerContext, viewer: Viewer, teamId: string): Promise<Venue[]> {
  await requireTeamRole(context, viewer, teamId, 'assistant');
  const {locationName, locationAddress, timeZone} = teamEvents;
  const venues = await context.db.select({locationName, locationAddress, timeZone}).from(teamEvents)
    .where(and(eq(teamEvents.teamId, teamId), ne(locationName, '')))
    .groupBy(locationName, locationAddress, timeZone)
    .orderBy(desc(count()), desc(max(teamEvents.startAt)))
    .limit(MAX_VENUE_COUNT);
  return uniqBy(venues, (venue) => venue.locationName);
}
