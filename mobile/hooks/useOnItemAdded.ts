import {useEffect, useRef} from 'react';

/** Calls `onAdded` with the id of an item that appears in `items` after they first loaded. */
export function useOnItemAdded(items: {id: string}[] | undefined, onAdded: (id: string) => void): void {
  const knownItems = useRef(items);
  useEffect(() => {
    const previousItems = knownItems.current;
    knownItems.current = items;
    const addedItem = previousItems && items?.find(({id}) => !previousItems.some((item) => item.id === id));
    if (addedItem) onAdded(addedItem.id);
  }, [items, onAdded]);
}
