export const PAGE_SIZE = 30;

/** `rank` is the value that the list is sorted by. */
export type Ranked = { id: string; rank: unknown };

/** An unbroken run from the top of a list, newest first. */
export type Pages<Item> = { items: Item[]; hasOlder: boolean };

export function without<Item extends { id: string }>(items: Item[], others: Item[]): Item[] {
  const otherIds = new Set(others.map(({ id }) => id));
  return items.filter(({ id }) => !otherIds.has(id));
}

/** Keeps what has slid off the newest page, unless so much is new that a gap could lie between. */
export function withNewest<Item extends Ranked>(known: Pages<Item>, page: Item[]): Pages<Item> {
  const last = page[PAGE_SIZE - 1];
  if (!last) return { items: page, hasOlder: false };
  const joint = known.items.findIndex(({ id, rank }) => id === last.id && rank === last.rank);
  if (joint === -1) return { items: page, hasOlder: true };
  return { ...known, items: [...page, ...without(known.items.slice(joint + 1), page)] };
}

export function withOlder<Item extends Ranked>(known: Pages<Item>, page: Item[]): Pages<Item> {
  return {
    items: [...known.items, ...without(page, known.items)],
    hasOlder: page.length === PAGE_SIZE,
  };
}
