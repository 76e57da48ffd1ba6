export const METRIC_DAY_COUNTS = [7, 30, 90] as const;
export type MetricDayCount = (typeof METRIC_DAY_COUNTS)[number];
export const DEFAULT_METRIC_DAY_COUNT: MetricDayCount = 30;

/** `cancelled` is a session that had been paid for. Requests that were withdrawn, declined or expired are not on the roster. */
export const ROSTER_STATUS_LABELS = {pending: 'Pending', confirmed: 'Confirmed', completed: 'Completed', cancelled: 'Cancelled'} as const;
export type RosterStatus = keyof typeof ROSTER_STATUS_LABELS;
export const ROSTER_STATUSES = Object.keys(ROSTER_STATUS_LABELS) as RosterStatus[];

/** `invited` waits for the trainer, and `requested` for the owner. */
export const LINK_STATUSES = ['invited', 'requested', 'linked'] as const;
export type LinkStatus = (typeof LINK_STATUSES)[number];
