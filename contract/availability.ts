export const START_STEP_MINUTES = 30;
export const MIN_LEAD_HOURS = 3;
export const MAX_LEAD_DAYS = 60;

export const DEFAULT_SLOT_DAY_COUNT = 14;
/** Today and every later date that can hold a start. */
export const MAX_SLOT_DAY_COUNT = MAX_LEAD_DAYS + 1;
