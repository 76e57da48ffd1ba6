export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `rows` comes from a query limited to `pageSize + 1`. `getSortKey` returns the values that the query is ordered by. */
export function buildPage<Item>(rows: Item[], pageSize: number, getSortKey: (item: Item) => (string | number)[]): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  return {items, nextCursor: lastItem !== undefined && rows.length > pageSize ? getSortKey(lastItem).join('|') : null};
}
