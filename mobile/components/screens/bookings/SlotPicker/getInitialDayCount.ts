import {DEFAULT_SLOT_DAY_COUNT, MAX_SLOT_DAY_COUNT} from '@repside/contract/availability';
import {addLocalDays, getLocalDate} from '@repside/contract/time';

/** How many days of slots to load so that `date` is among them. */
export function getInitialDayCount(date: string | undefined, timeZone: string): number {
  const isLaterDate = date !== undefined && date >= addLocalDays(getLocalDate(new Date(), timeZone), DEFAULT_SLOT_DAY_COUNT);
  return isLaterDate ? MAX_SLOT_DAY_COUNT : DEFAULT_SLOT_DAY_COUNT;
}
