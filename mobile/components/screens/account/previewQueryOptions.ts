/** For the preview of a destructive action. A cached or stale one could understate the cost, since a refund deadline can pass at any time. */
export const PREVIEW_QUERY_OPTIONS = {gcTime: 0, refetchInterval: 15_000, meta: {skipPersistence: true}};
