/** Returns `items[index]` for an index that the caller knows to be in range. */
export function getItem<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index must be from 0 to ${items.length - 1}, received ${index}`);
  }
  return item;
}

/** Groups `items` by key in order of first appearance. Hermes has no `Map.groupBy`. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
