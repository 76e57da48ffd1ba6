import ICAL from 'ical.js';
import {type LocalDate} from './time';

export interface CalendarEvent {
  id: string;
  /** Dates make an all-day event, whose `end` is exclusive. */
  start: Date | LocalDate;
  end: Date | LocalDate;
  summary: string;
  location: string;
  description?: string;
  url?: string;
  sequence?: number;
  status?: 'CONFIRMED' | 'TENTATIVE' | 'CANCELLED';
}

/** A jCal property (RFC 7265). */
type Property = [name: string, parameters: object, type: string, value: string | number];

const SUBSCRIPTION_PROPERTIES: Property[] = [
  ['name', {}, 'unknown', 'Repside'],
  ['x-wr-calname', {}, 'unknown', 'Repside'],
  ['refresh-interval', {}, 'duration', 'PT1H'],
  ['x-published-ttl', {}, 'unknown', 'PT1H'],
];

const buildTimeProperty = (name: string, value: Date | LocalDate): Property =>
  (typeof value === 'string' ? [name, {}, 'date', value] : [name, {}, 'date-time', `${value.toISOString().slice(0, 19)}Z`]);

// ical.js escapes line feeds but not carriage returns, which some parsers take as the end of a property.
const buildTextProperty = (name: string, text: string = ''): Property => [name, {}, 'text', text.replace(/\r\n?/g, '\n')];

function listEventProperties(event: CalendarEvent, timestamp: Property): Property[] {
  const properties: Property[] = [
    buildTextProperty('uid', event.id),
    ['sequence', {}, 'integer', event.sequence ?? 0],
    timestamp,
    buildTimeProperty('dtstart', event.start),
    buildTimeProperty('dtend', event.end),
    buildTextProperty('summary', event.summary),
    buildTextProperty('location', event.location),
    buildTextProperty('description', event.description),
    buildTextProperty('status', event.status),
    ['url', {}, 'uri', event.url ?? ''],
  ];
  return properties.filter(([, , , value]) => value !== '');
}

/** An iCalendar file. With `isSubscription` it has a name, and asks to be fetched again every hour. */
export function formatCalendar(events: CalendarEvent[], now: Date, {isSubscription}: {isSubscription: boolean}): string {
  const timestamp = buildTimeProperty('dtstamp', now);
  return ICAL.stringify([
    'vcalendar',
    [buildTextProperty('version', '2.0'), buildTextProperty('prodid', '-//Repside//Agenda//EN'), ...(isSubscription ? SUBSCRIPTION_PROPERTIES : [])],
    events.map((event) => ['vevent', listEventProperties(event, timestamp), []]),
  ]);
}
