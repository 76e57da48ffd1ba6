/** Spread into `useInfiniteQuery` after a generated `...InfiniteOptions()`. */
export const CURSOR_PAGING = {
  initialPageParam: {} as never,
  getNextPageParam: (page: {nextCursor: string | null}): string | null => page.nextCursor,
};
