import '@/utils/intlPolyfills';
import {formatLocalDate} from '@repside/contract/formatTime';
import {resolveInstant} from '@repside/contract/time';
import {formatVenueTime} from '@/utils/displayTime';

test('the phone uses the polyfilled DateTimeFormat', () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

test.each([
  ['2027-03-13T15:00:00Z', 'America/Chicago', 'Sat, Mar 13, 9:00 AM'],
  ['2027-03-14T14:00:00Z', 'America/Chicago', 'Sun, Mar 14, 9:00 AM'],
  ['2027-07-01T16:00:00Z', 'America/Phoenix', 'Thu, Jul 1, 9:00 AM MST'],
  ['2027-07-01T13:00:00Z', 'America/New_York', 'Thu, Jul 1, 9:00 AM EDT'],
])('%s in %s reads as %s on a phone in Chicago', (instant, timeZone, expected) => {
  expect(formatVenueTime(instant, 'dayTime', timeZone)).toBe(expected);
});

test('a calendar date is formatted without a zone shift', () => {
  expect(formatLocalDate('2027-01-09', 'day')).toBe('Sat, Jan 9');
});

test('a wall-clock time resolves across a clock change', () => {
  expect(resolveInstant('2027-03-14', 15 * 60, 'America/Chicago').toISOString()).toBe('2027-03-14T20:00:00.000Z');
});
