/** A Map from each key to its items, in their order. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** The first item of each key. */
export const distinct = (items, keyOf) => [...groupBy(items, keyOf).values()].map(([first]) => first);
