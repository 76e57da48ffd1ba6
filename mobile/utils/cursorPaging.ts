import {uniqBy} from 'es-toolkit';

/** Spread into `useInfiniteQuery` after a generated `...InfiniteOptions()`. */
export const CURSOR_PAGING = {
  initialPageParam: {} as never,
  getNextPageParam: (page: {nextCursor: string | null}): string | null => page.nextCursor,
};

/** Joins the loaded pages. An item whose sort key changed between two requests can be in both, and is kept once. */
export const listPageItems = <Item extends {id: string | number}>(data: {pages: {items: Item[]}[]} | undefined): Item[] =>
  uniqBy(data?.pages.flatMap((page) => page.items) ?? [], (item) => item.id);
