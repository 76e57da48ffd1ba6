import {type TrainerFilters} from '@repside/contract/inputs/trainerFilters';
import {formatPrice} from '@repside/contract/money';
import {listSpecialties} from '@repside/contract/specialties';
import {type Sport, SPORT_LABELS} from '@repside/contract/sports';
import {GENDER_LABELS} from '@repside/contract/trainers';
import {formatShortTime, WEEKDAY_OPTIONS} from '@/utils/weeklyHours';

interface ActiveFilter {
  label: string;
  /** The properties to remove to clear this filter. */
  keys: (keyof TrainerFilters)[];
}

const WEEKDAY_GROUP_LABELS: Record<string, string> = {'06': 'Weekends', 12345: 'Weekdays', '0123456': 'Any day'};

function formatRange(low: number | undefined, high: number | undefined, formatBound: (bound: number) => string, highPrefix: string): string | undefined {
  if (low === undefined) return high === undefined ? undefined : `${highPrefix} ${formatBound(high)}`;
  return high === undefined ? `From ${formatBound(low)}` : `${formatBound(low)}–${formatBound(high)}`;
}

const formatWeekdays = (digits: string): string =>
  WEEKDAY_GROUP_LABELS[digits] ?? WEEKDAY_OPTIONS.filter(({value}) => digits.includes(String(value))).map(({shortLabel}) => shortLabel).join(', ');

export function listActiveFilters(filters: TrainerFilters): ActiveFilter[] {
  const candidates: (Pick<ActiveFilter, 'keys'> & {label: string | undefined})[] = [
    {keys: ['sport'], label: filters.sport && SPORT_LABELS[filters.sport]},
    {keys: ['specialty'], label: filters.specialty},
    {keys: ['weekdays'], label: filters.weekdays && formatWeekdays(filters.weekdays)},
    {keys: ['startMinute', 'endMinute'], label: formatRange(filters.startMinute, filters.endMinute, formatShortTime, 'Until')},
    {keys: ['minPriceCents', 'maxPriceCents'], label: formatRange(filters.minPriceCents, filters.maxPriceCents, formatPrice, 'Up to')},
    {keys: ['gender'], label: filters.gender && GENDER_LABELS[filters.gender]},
  ];
  return candidates.flatMap(({keys, label}) => (label ? [{keys, label}] : []));
}

export const listSportSpecialties = (sport: Sport | undefined): string[] => listSpecialties(sport ? [sport] : []);

/** `specialty` if it can be combined with `sport`, otherwise undefined. */
export const retainSpecialty = (specialty: string | undefined, sport: Sport | undefined): string | undefined =>
  listSportSpecialties(sport).find((name) => name === specialty);
