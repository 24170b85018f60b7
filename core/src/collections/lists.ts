/** Groups `items` by key, in first-seen order. Hermes and Node 20 lack `Map.groupBy`. */
export function groupItems<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns a stably sorted copy of `items`. String keys compare by code unit, which orders ISO dates. */
export function sortItems<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string | number,
  direction: 'ascending' | 'descending' = 'ascending',
): Item[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return [...items].sort((first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    if (firstKey === secondKey) return 0;
    return firstKey < secondKey ? -sign : sign;
  });
}

/** Returns `items` without `item` if it is present, and with it appended otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((candidate) => candidate !== item) : [...items, item];
}

/** Compares by identity, in order. */
export function haveSameItems<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize));
}
