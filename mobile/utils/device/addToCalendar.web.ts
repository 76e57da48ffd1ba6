import createCalendar from 'ical-generator';
import {type CalendarEntry} from '@/types/CalendarEntry';
import {exportTextFile} from './sharing';

export async function addToCalendar({id, title, startAt, endAt, location}: CalendarEntry): Promise<void> {
  const event = {id, summary: title, start: new Date(startAt), end: new Date(endAt), location};
  await exportTextFile('repside-session.ics', createCalendar({prodId: '//Repside//Sessions//EN', events: [event]}).toString(), 'text/calendar');
}
