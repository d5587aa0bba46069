type Identified = { id: string };

/** Removes `items` from `selection` if it holds all of them, and otherwise adds the missing ones. */
export function toggleItems<Item extends Identified>(selection: Item[], items: Item[]): Item[] {
  const missingItems = items.filter((item) => !includesItem(selection, item));
  return missingItems.length > 0
    ? [...selection, ...missingItems]
    : selection.filter((item) => !includesItem(items, item));
}

export function includesItem(items: Identified[], { id }: Identified): boolean {
  return items.some((item) => item.id === id);
}
