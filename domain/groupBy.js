/** A Map from each key to its items, in their order. Hermes has no `Map.groupBy`. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

export const groupsOf = (items, keyOf) => [...groupBy(items, keyOf).values()];

/** The first item of each key. */
export const distinct = (items, keyOf) => groupsOf(items, keyOf).map(([first]) => first);
