import { useState } from 'react';

/** Keeps returning the same array for as long as `items` holds the same elements. */
export function useStableArray<Item>(items: Item[]): Item[] {
  const [stableItems, setStableItems] = useState(items);
  const hasSameElements =
    items.length === stableItems.length &&
    items.every((item, index) => item === stableItems[index]);

  if (hasSameElements) {
    return stableItems;
  }
  setStableItems(items);
  return items;
}
