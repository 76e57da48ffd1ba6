import {getWeekday, type LocalDate, MINUTE_MS, resolveInstant} from '@repside/contract/time';
import {range, sumBy} from 'es-toolkit';
import {type OpeningWindow} from './facilitySchedule';
import {type Interval, mergeIntervals, type MinuteRange} from './slots';

/** A space counts as capacity from `addedDate` through `removedDate`. */
export interface SpaceLifetime {
  id: string;
  addedDate: LocalDate;
  removedDate: LocalDate | null;
}

export interface FacilityCalendar {
  timeZone: string;
  /** Newest first. */
  hoursVersions: {effectiveDate: LocalDate; windows: OpeningWindow[]}[];
  spaces: SpaceLifetime[];
  /** A null `spaceId` closes every space. */
  blocks: (Interval & {spaceId: string | null})[];
}

/** Opening hours on one date, as wall-clock minutes and as elapsed time. */
export type OpenRange = MinuteRange & Interval & {date: LocalDate; weekday: number};

export const isSpaceInService = ({addedDate, removedDate}: SpaceLifetime, date: LocalDate): boolean =>
  addedDate <= date && (removedDate === null || date <= removedDate);

function resolveOpenRange(date: LocalDate, {weekday, startMinute, endMinute}: OpeningWindow, timeZone: string): OpenRange {
  const start = resolveInstant(date, startMinute, timeZone).getTime();
  // A range that starts inside the hour skipped by a clock change can resolve to an end before its start.
  const end = Math.max(start, resolveInstant(date, endMinute, timeZone).getTime());
  return {date, weekday, startMinute, endMinute, start, end};
}

/** The opening hours that were, or will be, in force on each of `dates`. */
export function listOpenRanges({hoursVersions, timeZone}: FacilityCalendar, dates: LocalDate[]): OpenRange[] {
  return dates.flatMap((date) => {
    const weekday = getWeekday(date);
    const windows = hoursVersions.find(({effectiveDate}) => effectiveDate <= date)?.windows ?? [];
    return windows.filter((window) => window.weekday === weekday).map((window) => resolveOpenRange(date, window, timeZone));
  });
}

/** Cuts `openRange` at each full hour of the wall clock. */
export function splitIntoHours(openRange: OpenRange, timeZone: string): OpenRange[] {
  const {date, weekday} = openRange;
  const getElapsedInstant = (minuteOfDay: number): number => openRange.start + (minuteOfDay - openRange.startMinute) * MINUTE_MS;
  const hasClockChange = getElapsedInstant(openRange.endMinute) !== openRange.end;
  return range(Math.floor(openRange.startMinute / 60), Math.ceil(openRange.endMinute / 60)).map((hour) => {
    const startMinute = Math.max(openRange.startMinute, hour * 60);
    const endMinute = Math.min(openRange.endMinute, hour * 60 + 60);
    if (hasClockChange) return resolveOpenRange(date, {weekday, startMinute, endMinute}, timeZone);
    return {date, weekday, startMinute, endMinute, start: getElapsedInstant(startMinute), end: getElapsedInstant(endMinute)};
  });
}

const measureOverlapMs = (left: Interval, right: Interval): number => Math.max(0, Math.min(left.end, right.end) - Math.max(left.start, right.start));

/** Returns a function that sums the elapsed minutes of `openRanges` over `spaces`, less their closures and blocked time. */
export function createOpenMinuteCounter({blocks}: FacilityCalendar, spaces: SpaceLifetime[]): (openRanges: OpenRange[]) => number {
  const spaceBlocks = spaces.map((space) => ({
    space,
    blockedIntervals: mergeIntervals(blocks.filter(({spaceId}) => spaceId === null || spaceId === space.id)),
  }));
  return (openRanges) => {
    let openMs = 0;
    for (const {space, blockedIntervals} of spaceBlocks) {
      for (const open of openRanges) {
        if (isSpaceInService(space, open.date)) openMs += open.end - open.start - sumBy(blockedIntervals, (blocked) => measureOverlapMs(open, blocked));
      }
    }
    return openMs / MINUTE_MS;
  };
}
