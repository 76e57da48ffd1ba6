import {getFirstName} from '@repside/contract/people';
import {getMinuteOfDay, MINUTE_MS} from '@repside/contract/time';
import {sortBy, uniqBy} from 'es-toolkit';
import {type RosterBooking, type RosterDay} from '@/generated/types.gen';
import {type MinuteRange} from '@/utils/weeklyHours';

export type GridGrouping = 'space' | 'trainer';

export type GridSession = MinuteRange & {label: string; booking: RosterBooking};

interface GridRow {
  id: string;
  label: string;
  sessions: GridSession[];
  /** Closed or blocked time. */
  blocks: (MinuteRange & {label: string})[];
}

export interface GridLayout {
  startHour: number;
  endHour: number;
  rows: GridRow[];
}

export function getSessionRange({startAt, endAt}: RosterBooking, timeZone: string): MinuteRange {
  const startMinute = getMinuteOfDay(new Date(startAt), timeZone);
  return {startMinute, endMinute: startMinute + (Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS};
}

/** The parts of `bounds` outside `openRanges`, which are sorted. Some may be empty. */
function listClosedRanges(openRanges: MinuteRange[], bounds: MinuteRange): MinuteRange[] {
  const closingMinutes = [bounds.startMinute, ...openRanges.map(({endMinute}) => endMinute)];
  return closingMinutes.map((startMinute, index) => ({startMinute, endMinute: openRanges[index]?.startMinute ?? bounds.endMinute}));
}

/** Spans whole hours, from opening to closing and over any session outside them. Undefined for a day with no rows or no hours to show. */
export function buildGridLayout(day: RosterDay, grouping: GridGrouping, timeZone: string): GridLayout | undefined {
  const sessions = day.bookings.map((booking) => (
    {...getSessionRange(booking, timeZone), booking, label: grouping === 'space' ? getFirstName(booking.trainerName) : booking.spaceName}
  ));
  const ranges = [...day.openRanges, ...sessions];
  if (ranges.length === 0) return undefined;

  const startHour = Math.floor(Math.min(...ranges.map(({startMinute}) => startMinute)) / 60);
  const endHour = Math.ceil(Math.max(...ranges.map(({endMinute}) => endMinute)) / 60);
  const bounds = {startMinute: startHour * 60, endMinute: endHour * 60};
  const closedBlocks = listClosedRanges(day.openRanges, bounds).map((range) => ({...range, label: 'Closed'}));
  const listBlocks = (spaceId: string | null): GridRow['blocks'] => day.blocks
    .filter((block) => block.spaceId === null || block.spaceId === spaceId)
    .map((block) => ({
      label: block.reason || (block.spaceId ? 'Blocked' : 'Closed'),
      startMinute: Math.max(block.startMinute, bounds.startMinute),
      endMinute: Math.min(block.endMinute, bounds.endMinute),
    }))
    .concat(closedBlocks)
    .filter(({startMinute, endMinute}) => startMinute < endMinute);

  const rows = grouping === 'space'
    ? day.spaces.map(({id, name}) => ({id, label: name, sessions: sessions.filter(({booking}) => booking.spaceId === id), blocks: listBlocks(id)}))
    : sortBy(uniqBy(day.bookings, ({trainerId}) => trainerId), ['trainerName']).map(({trainerId: id, trainerName}) => (
        {id, label: trainerName, sessions: sessions.filter(({booking}) => booking.trainerId === id), blocks: listBlocks(null)}
      ));
  return rows.length > 0 ? {startHour, endHour, rows} : undefined;
}
