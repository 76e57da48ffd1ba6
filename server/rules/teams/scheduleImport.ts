import {tzOffset} from '@date-fns/tz';
import {formatInstant} from '@repside/contract/formatTime';
import {EMPTY_EVENT_INPUT, type EventInput, eventInputSchema} from '@repside/contract/inputs/teamEvents';
import {
  DEFAULT_EVENT_MINUTES, type EventKind, type EventNaming, formatClockTime, formatEventStart, formatEventTitle, hasClockTime,
} from '@repside/contract/teamEvents';
import {VENUE_TIME_ZONE_LABELS, VENUE_TIME_ZONES, type VenueTimeZone} from '@repside/contract/teams';
import {type LocalDate} from '@repside/contract/time';
import {pick, startCase} from 'es-toolkit';
import {type CsvLayout, evaluateRow, type ImportRow, readCsvRows, RowError} from './csvTable';
import {type DateOrder, detectDateOrder, extractTimeText, parseDateCell, parseDurationCell, parseTimeCell} from './csvValues';
import {buildEventValues, type EventValues} from './eventOccurrences';
import {normalizeForMatching} from './playerMatching';

const MIN_DURATION_MINUTES = 10;
const MAX_DURATION_MINUTES = 18 * 60;
const UNDECIDED_TIME = /^(|tbd|tba|tbc|allday)$/;

const HEADINGS = {
  date: ['date', 'startdate', 'eventdate', 'gamedate'],
  lastDate: ['enddate', 'lastday'],
  startTime: ['time', 'starttime', 'start', 'gametime'],
  endTime: ['endtime', 'end'],
  duration: ['durationhhmm', 'duration', 'durationminutes', 'length'],
  arrival: ['arrivaltimeminutes', 'arrivaltime', 'arrival', 'arriveearly', 'arrive'],
  kind: ['type', 'eventtype', 'gameevent', 'kind'],
  title: ['name', 'title', 'eventname', 'event'],
  opponent: ['opponentname', 'opponent', 'team2name', 'vs'],
  locationName: ['locationname', 'location', 'venue', 'place'],
  locationAddress: ['locationaddress', 'address'],
  side: ['homeoraway', 'homeaway', 'ha'],
  uniform: ['uniform'],
  notes: ['notes', 'note', 'description', 'comments'],
  timeZone: ['timezone'],
  status: ['status'],
};
type Cells = Record<keyof typeof HEADINGS, string>;

const LAYOUT: CsvLayout<keyof typeof HEADINGS> = {
  headings: HEADINGS,
  keyColumns: ['date'],
  missingHeaderMessage: 'We couldn’t find a “Date” heading. Add a row of headings above the events.',
};

const ZONES_BY_INITIAL: Record<string, VenueTimeZone> = {e: 'America/New_York', c: 'America/Chicago', m: 'America/Denver', p: 'America/Los_Angeles'};

function hasMountainDaylightTime(date: LocalDate): boolean {
  const midday = new Date(`${date}T19:00:00Z`);
  return tzOffset('America/Denver', midday) !== tzOffset('America/Phoenix', midday);
}

function parseTimeZone(text: string, date: LocalDate): VenueTimeZone {
  const key = normalizeForMatching(text);
  if (key === 'mst' && hasMountainDaylightTime(date)) throw new RowError(`On this date, “${text}” could mean two times an hour apart. Write Mountain or Arizona.`);
  const timeZone = /^[ecmp][sd]?t$/.test(key)
    ? ZONES_BY_INITIAL[key.charAt(0)]
    : VENUE_TIME_ZONES.find((zone) => key === normalizeForMatching(zone) || key.startsWith(normalizeForMatching(VENUE_TIME_ZONE_LABELS[zone])));
  if (!timeZone) throw new RowError(`“${text}” isn’t a time zone we know. Write it like Central.`);
  return timeZone;
}

function parseSide(text: string): EventInput['side'] {
  if (/^(home|h|vs\.?)$/i.test(text)) return 'home';
  if (/^(away|a|at|@|visitor)$/i.test(text)) return 'away';
  if (/^(|neutral|n|tbd|unknown)$/i.test(text)) return null;
  throw new RowError(`“${text}” isn’t Home or Away`);
}

function inferKind({kind, title, opponent}: Cells, hasStartTime: boolean): EventKind {
  const description = kind || title;
  if (opponent) return 'game';
  if (/tournament/i.test(description)) return hasStartTime ? 'game' : 'tournament';
  return /game|match|scrimmage|pool|bracket|final|playoff/i.test(description) && !/practice/i.test(description) ? 'game' : 'practice';
}

function parseEndMinute({endTime, duration}: Cells, startMinute: number): number {
  if (!UNDECIDED_TIME.test(normalizeForMatching(endTime))) return parseTimeCell(endTime);
  const minutes = duration ? parseDurationCell(duration) : DEFAULT_EVENT_MINUTES;
  if (minutes < MIN_DURATION_MINUTES || minutes > MAX_DURATION_MINUTES) throw new RowError(`Check the duration “${duration}”. Write it like 1:30.`);
  return startMinute + minutes;
}

function parseTimes(cells: Cells): Partial<EventInput> {
  const startText = cells.startTime || extractTimeText(cells.date);
  if (UNDECIDED_TIME.test(normalizeForMatching(startText))) return {isTimeTbd: true};
  const startMinute = parseTimeCell(startText);
  const isArrivalClockTime = /\d\s*[ap]\.?m/i.test(cells.arrival);
  return {
    startTime: formatClockTime(startMinute),
    endTime: formatClockTime(parseEndMinute(cells, startMinute)),
    arrivalMinutes: isArrivalClockTime ? startMinute - parseTimeCell(cells.arrival) : parseDurationCell(cells.arrival),
  };
}

function parseEvent(cells: Cells, dateOrder: DateOrder, teamTimeZone: VenueTimeZone, now: Date): EventValues {
  if (!cells.date) throw new RowError('The date is missing');
  const times = parseTimes(cells);
  const date = parseDateCell(cells.date, dateOrder, now);
  const result = eventInputSchema.safeParse({
    ...EMPTY_EVENT_INPUT,
    ...pick(cells, ['title', 'opponent', 'locationName', 'locationAddress', 'uniform', 'notes']),
    ...times,
    kind: inferKind(cells, !times.isTimeTbd),
    side: parseSide(cells.side),
    date,
    lastDate: cells.lastDate && parseDateCell(cells.lastDate, dateOrder, now),
    timeZone: cells.timeZone ? parseTimeZone(cells.timeZone, date) : teamTimeZone,
  });
  if (!result.success) throw new RowError(result.error.issues.map(({path, message}) => `${startCase(String(path[0]))}: ${message}`).join('. '));
  return buildEventValues(result.data);
}

function describeEvent(event: EventValues, teamTimeZone: string): string {
  const end = hasClockTime(event) ? ` to ${formatInstant(event.endAt, 'time', event.timeZone)}` : '';
  const arrival = event.arrivalMinutes > 0 && `arrive ${event.arrivalMinutes} min early`;
  return [formatEventStart(event, teamTimeZone) + end, arrival, event.locationName].filter(Boolean).join(' · ');
}

type EventIdentity = EventNaming & {startAt: Date};

const buildEventKey = (event: EventIdentity): string => `${event.startAt.getTime()}:${normalizeForMatching(formatEventTitle(event))}`;

/** Evaluates every row of a schedule file. An event with the start and title of one in `existingEvents`, or of an earlier timed row, is skipped. */
export function evaluateScheduleFile(file: Uint8Array, existingEvents: EventIdentity[], teamTimeZone: VenueTimeZone, now: Date): ImportRow<EventValues>[] {
  const rows = readCsvRows(file, LAYOUT);
  const dateOrder = detectDateOrder(rows.flatMap(({cells}) => [cells.date, cells.lastDate]));
  const existingKeys = new Set(existingEvents.map(buildEventKey));
  const newKeys = new Set<string>();

  return rows.map((row) => evaluateRow<EventValues>(row, row.cells.title || row.cells.opponent || 'Event', () => {
    const event = parseEvent(row.cells, dateOrder, teamTimeZone, now);
    const title = formatEventTitle(event);
    const key = buildEventKey(event);
    if (/^cancel/i.test(row.cells.status)) return {status: 'skipped', title, detail: 'Cancelled'};
    if (existingKeys.has(key)) return {status: 'skipped', title, detail: 'Already on the schedule'};
    // Two pool games on one day can both have an undecided time.
    if (newKeys.has(key) && !event.isTimeTbd) return {status: 'skipped', title, detail: 'Repeats an earlier row'};
    newKeys.add(key);
    return {status: 'ready', title, detail: describeEvent(event, teamTimeZone), value: event};
  }));
}
