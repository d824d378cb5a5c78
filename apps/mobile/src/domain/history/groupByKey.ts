type Group<T> = [T, ...T[]];

/** Groups keep the order of `items`, and are ordered by their first item. */
export function groupByKey<T>(items: readonly T[], getKey: (item: T) => string): Group<T>[] {
  const groups = new Map<string, Group<T>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}
