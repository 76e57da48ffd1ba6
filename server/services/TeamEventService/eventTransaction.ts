import {formatEventStart, formatEventTitle} from '@repside/contract/teamEvents';
import {type TeamRole} from '@repside/contract/teams';
import {type TeamEventRow, type TeamRow} from '#server/db/schema/teams';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {runTeamTransaction, type TeamAccess} from '#server/services/TeamService/teamAccess';
import {getEventRow} from './eventViews';

/** Like `runTeamTransaction`, for the team of `eventId`. `work` receives the event as it is under the team's lock. */
export async function runEventTransaction<T>(
  context: ServerContext,
  {eventId, ...options}: {viewer: Viewer; eventId: string; minimumRole?: TeamRole},
  work: (transaction: ServerContext, team: TeamAccess, event: TeamEventRow) => Promise<T>,
): Promise<T> {
  const {teamId} = await getEventRow(context, eventId);
  return runTeamTransaction(context, {...options, teamId}, async (transaction, team) => work(transaction, team, await getEventRow(transaction, eventId)));
}

export const buildEventPath = (eventId: string): string => `/events/${eventId}`;

/** The time names the venue's zone when it is not the team's. */
export const buildEventMessage = (team: TeamRow, event: TeamEventRow, headline: string, note?: string): Record<'refId' | 'title' | 'text' | 'path', string> => ({
  refId: event.id,
  title: `${headline}: ${formatEventTitle(event)}`,
  text: [team.name, formatEventStart(event, team.timeZone), event.locationName, note].filter(Boolean).join(' · '),
  path: buildEventPath(event.id),
});
