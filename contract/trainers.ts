import {type Role} from './roles';

/** The roles that have the Discover and Favourites tabs. */
export const FAMILY_ROLES: readonly Role[] = ['athlete', 'parent'];

export const GENDER_LABELS = {female: 'Female', male: 'Male', other: 'Other'} as const;
export type Gender = keyof typeof GENDER_LABELS;
export const GENDERS = Object.keys(GENDER_LABELS) as Gender[];

export const LEVEL_LABELS = {
  beginner: 'New to the sport',
  recreational: 'Rec league',
  travel: 'Travel and club',
  varsity: 'High school',
  prospect: 'College prospect',
} as const;
export type Level = keyof typeof LEVEL_LABELS;
export const LEVELS = Object.keys(LEVEL_LABELS) as Level[];

export const MIN_ATHLETE_AGE = 4;
export const MAX_ATHLETE_AGE = 22;
export const MAX_EXPERIENCE_YEARS = 40;
export const MAX_TRAVEL_RADIUS_MI = 50;

/** The number of dates, from today, that the availability filter and the next free time cover. */
export const FREE_TIME_DAY_COUNT = 14;
