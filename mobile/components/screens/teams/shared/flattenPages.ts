import {type InfiniteData} from '@tanstack/react-query';
import {uniqBy} from 'es-toolkit';

/** Drops duplicates, because a list of players restarts when the player in its cursor has left the team. */
export const flattenPages = <Item extends {id: string}>({pages}: InfiniteData<{items: Item[]}>): Item[] =>
  uniqBy(pages.flatMap(({items}) => items), ({id}) => id);
