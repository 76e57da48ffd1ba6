/** The sort key of the last row on the previous page: an ISO 8601 instant, then an id. */
export type TimeCursor = [instant: string, id: string];

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export const FIRST_ASCENDING_CURSOR: TimeCursor = ['-infinity', NIL_UUID];
export const FIRST_DESCENDING_CURSOR: TimeCursor = ['infinity', NIL_UUID];
