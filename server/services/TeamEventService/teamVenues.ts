import {and, count, desc, eq, max, ne, sql} from 'drizzle-orm';
import {uniqBy} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {type TeamEventRow, teamEvents} from '#server/db/schema/teams';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {requireTeamRole} from '#server/services/TeamService/teamAccess';

type Venue = Pick<TeamEventRow, 'locationName' | 'locationAddress' | 'timeZone'>;

const MAX_VENUE_COUNT = 10;
const LATEST_EVENT_COUNT = 200;

const getVenuesStatement = cacheStatement((db) => {
  const {locationName, locationAddress, timeZone, startAt} = teamEvents;
  const events = db.select({locationName, locationAddress, timeZone, startAt}).from(teamEvents)
    .where(and(eq(teamEvents.teamId, sql.placeholder('teamId')), ne(locationName, '')))
    .orderBy(desc(startAt))
    .limit(LATEST_EVENT_COUNT)
    .as('events');
  return db.select({locationName: events.locationName, locationAddress: events.locationAddress, timeZone: events.timeZone}).from(events)
    .groupBy(events.locationName, events.locationAddress, events.timeZone)
    .orderBy(desc(count()), desc(max(events.startAt)))
    .limit(MAX_VENUE_COUNT)
    .prepare('list_team_venues');
});

/** The venues of the team's latest `LATEST_EVENT_COUNT` events, most used first. */
export async function listTeamVenues(context: ServerContext, viewer: Viewer, teamId: string): Promise<Venue[]> {
  await requireTeamRole(context, viewer, teamId, 'assistant');
  return uniqBy(await getVenuesStatement(context.db).execute({teamId}), (venue) => venue.locationName);
}
