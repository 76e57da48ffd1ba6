import {formatCalendar} from '@repside/contract/formatCalendar';
import {type CalendarEntry} from '@/types/CalendarEntry';
import {exportTextFile} from './sharing';

export async function addToCalendar({id, title, startAt, endAt, location}: CalendarEntry): Promise<void> {
  const event = {id, summary: title, start: new Date(startAt), end: new Date(endAt), location};
  await exportTextFile('repside-session.ics', formatCalendar([event], new Date(), {isSubscription: false}), 'text/calendar');
}
