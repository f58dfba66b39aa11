export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}

/** Hermes has no `Map.groupBy`. Groups keep the order in which their keys first appear. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

/**
 * Replaces each null with the value before it, and leading ones with the first value. Returns an
 * empty array when there is no value.
 */
export function fillGaps<Value>(values: readonly (Value | null)[]): Value[] {
  const firstValue = values.find(value => value !== null);
  if (firstValue === undefined) {
    return [];
  }
  let lastValue: Value = firstValue;
  return values.map(value => {
    lastValue = value ?? lastValue;
    return lastValue;
  });
}
