import {randomUUID} from 'node:crypto';
import {type CsvKind} from '@repside/contract/teams';
import {formatCount} from '@repside/contract/text';
import {and, eq, inArray} from 'drizzle-orm';
import {teamEvents, type TeamRow} from '#server/db/schema/teams';
import {type ImportRow} from '#server/rules/teams/csvTable';
import {type EventValues, linkTournamentGames} from '#server/rules/teams/eventOccurrences';
import {evaluateRosterFile, type InvitedPlayer} from '#server/rules/teams/rosterImport';
import {evaluateScheduleFile} from '#server/rules/teams/scheduleImport';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {insertUnclaimedMembers, listRosterIdentities} from './playerInvitations';
import {requireTeamRole, runTeamTransaction} from './teamAccess';
import {buildTeamPath, notifyTeam} from './teamNotices';

const PREVIEW_LIMIT: RateLimit = {name: 'team-import-preview', maxCount: 120, windowMinutes: 60};
const IMPORT_LIMIT: RateLimit = {name: 'team-import', maxCount: 20, windowMinutes: 60};

interface ImportRequest {
  teamId: string;
  kind: CsvKind;
  file: Buffer;
}

const listReadyValues = <Value>(rows: ImportRow<Value>[]): Value[] => rows.map(({value}) => value).filter((value) => value !== undefined);

const evaluateRoster = async (context: ServerContext, team: TeamRow, file: Buffer): Promise<ImportRow<InvitedPlayer>[]> =>
  evaluateRosterFile(file, await listRosterIdentities(context, team.id), context.clock.now());

/** A first pass finds the file's start times, so that only the events that could be duplicates are loaded. */
async function evaluateSchedule({db, clock}: ServerContext, team: TeamRow, file: Buffer): Promise<ImportRow<EventValues>[]> {
  const rows = evaluateScheduleFile(file, [], team.timeZone, clock.now());
  const startTimes = listReadyValues(rows).map(({startAt}) => startAt);
  const existingEvents = await db.select().from(teamEvents).where(and(eq(teamEvents.teamId, team.id), inArray(teamEvents.startAt, startTimes)));
  return existingEvents.length === 0 ? rows : evaluateScheduleFile(file, existingEvents, team.timeZone, clock.now());
}

/** Saves nothing. */
export async function previewImport(context: ServerContext, viewer: Viewer, {teamId, kind, file}: ImportRequest): Promise<ImportRow<unknown>[]> {
  await consumeRateLimit(context, PREVIEW_LIMIT, viewer.id);
  const team = await requireTeamRole(context, viewer, teamId, 'assistant');
  return kind === 'roster' ? evaluateRoster(context, team, file) : evaluateSchedule(context, team, file);
}

/** Saves the rows that the preview marks as ready. */
export async function importFile(context: ServerContext, viewer: Viewer, request: ImportRequest): Promise<{addedCount: number; invitedCount: number}> {
  const {teamId, kind, file} = request;
  await consumeRateLimit(context, IMPORT_LIMIT, viewer.id);
  return runTeamTransaction(context, {viewer, teamId}, async (transaction, team) => {
    if (kind === 'roster') {
      const players = listReadyValues(await evaluateRoster(transaction, team, file));
      return {addedCount: players.length, invitedCount: await insertUnclaimedMembers(transaction, viewer, team, players)};
    }
    const events = listReadyValues(await evaluateSchedule(transaction, team, file));
    if (events.length > 0) {
      await transaction.db.insert(teamEvents).values(linkTournamentGames(events.map((event) => ({...event, teamId, id: randomUUID()}))));
      const message = {title: `${team.name}: ${formatCount(events.length, 'new event')}`, text: 'Open the schedule to say who’s going.'};
      await notifyTeam(transaction, teamId, viewer.id, {...message, type: 'team_schedule_imported', refId: teamId, path: buildTeamPath(teamId, 'events')});
    }
    return {addedCount: events.length, invitedCount: 0};
  });
}
