interface Identified {
  id: string;
}

/** Replaces the item with the same id, or adds `newItem` at the start. */
export function upsertItem<Item extends Identified>(items: readonly Item[], newItem: Item): Item[] {
  if (!items.some((item) => item.id === newItem.id)) return [newItem, ...items];
  return items.map((item) => (item.id === newItem.id ? newItem : item));
}

export function removeItem<Item extends Identified>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}
