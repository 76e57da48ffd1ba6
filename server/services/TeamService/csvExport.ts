import {formatMinuteOfDay} from '@repside/contract/formatTime';
import {EVENT_KIND_LABELS, EVENT_SIDE_LABELS, getFirstDate, getLastDate, hasClockTime} from '@repside/contract/teamEvents';
import {type CsvKind, VENUE_TIME_ZONE_LABELS} from '@repside/contract/teams';
import {getMinuteOfDay} from '@repside/contract/time';
import {eq} from 'drizzle-orm';
import {memoize} from 'es-toolkit';
import {type TeamEventRow, teamEvents} from '#server/db/schema/teams';
import {formatCsv} from '#server/rules/formatCsv';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {listTeamPlayerRecords, type PlayerRecord} from './playerRecords';
import {requireTeamRole} from './teamAccess';

/** Maps each heading to the function that reads its cell. The import recognises these headings. */
type CsvColumns<Row> = Record<string, (row: Row) => string | number | null | undefined>;

const STATUS_LABELS = {unclaimed: 'Invited', waiting: 'New', accepted: 'On the team'};

const ROSTER_COLUMNS: CsvColumns<PlayerRecord> = {
  'First Name': ({name}) => name.split(' ')[0],
  'Last Name': ({name}) => name.split(' ').slice(1).join(' '),
  'Jersey Number': (player) => player.jerseyNumber,
  Position: (player) => player.position,
  Birthday: (player) => player.birthDate,
  'Email Address 1': (player) => player.contacts[0]?.email,
  'Email Address 2': (player) => player.contacts[1]?.email,
  'Phone Number 1': (player) => player.contactPhone,
  Status: (player) => STATUS_LABELS[player.status],
  Present: (player) => player.presentCount,
  Absent: (player) => player.absentCount,
};

const formatTime = memoize(formatMinuteOfDay);

const formatTimeCell = (event: TeamEventRow, instant: Date): string => (hasClockTime(event) ? formatTime(getMinuteOfDay(instant, event.timeZone)) : '');

const SCHEDULE_COLUMNS: CsvColumns<TeamEventRow> = {
  Date: getFirstDate,
  Time: (event) => (event.isTimeTbd ? 'TBD' : formatTimeCell(event, event.startAt)),
  'End Date': getLastDate,
  'End Time': (event) => formatTimeCell(event, event.endAt),
  'Time Zone': (event) => VENUE_TIME_ZONE_LABELS[event.timeZone],
  'Arrival Time (Minutes)': (event) => event.arrivalMinutes,
  Type: (event) => EVENT_KIND_LABELS[event.kind],
  Name: (event) => event.title,
  'Opponent Name': (event) => event.opponent,
  'Location Name': (event) => event.locationName,
  'Location Address': (event) => event.locationAddress,
  'Home or Away': (event) => event.side && EVENT_SIDE_LABELS[event.side],
  Uniform: (event) => event.uniform,
  Notes: (event) => event.notes,
  Status: (event) => (event.cancelledAt ? 'Cancelled' : 'Scheduled'),
};

const formatRows = <Row>(columns: CsvColumns<Row>, rows: Row[]): string =>
  formatCsv(Object.keys(columns), rows.map((row) => Object.values(columns).map((readCell) => readCell(row) ?? null)));

export async function exportFile(context: ServerContext, viewer: Viewer, teamId: string, kind: CsvKind): Promise<string> {
  await requireTeamRole(context, viewer, teamId, 'assistant');
  if (kind === 'schedule') {
    return formatRows(SCHEDULE_COLUMNS, await context.db.select().from(teamEvents).where(eq(teamEvents.teamId, teamId)).orderBy(teamEvents.startAt));
  }
  return formatRows(ROSTER_COLUMNS, await listTeamPlayerRecords(context, teamId));
}
