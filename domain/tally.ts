/** Stands in for `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export type Counted = { value: string; count: number };

/** The value that came first wins a tie. */
export function mostCommon(values: string[]): Counted | null {
  let most: Counted | null = null;
  for (const [value, { length: count }] of groupBy(values, (each) => each)) {
    if (!most || count > most.count) most = { value, count };
  }
  return most;
}
