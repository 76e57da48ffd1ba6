export const START_STEP_MINUTES = 30;
export const MIN_LEAD_HOURS = 3;
export const MAX_LEAD_DAYS = 60;
