interface Identified {
  id: string;
}

export function replaceItem<Item extends Identified>(
  items: readonly Item[],
  newItem: Item,
): Item[] {
  return items.map((item) => (item.id === newItem.id ? newItem : item));
}

/** Replaces the item with the same id, or adds `newItem` at the start. */
export function upsertItem<Item extends Identified>(items: readonly Item[], newItem: Item): Item[] {
  if (!items.some((item) => item.id === newItem.id)) return [newItem, ...items];
  return replaceItem(items, newItem);
}

export function removeItem<Item extends Identified>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}
