/** Like `Math.random`: from 0 up to, but not including, 1. */
export type Random = () => number;

export function randomInteger(lowest: number, highest: number, random: Random): number {
  return lowest + Math.floor(random() * (highest - lowest + 1));
}

/** Up to `count` different items, in random order. */
export function sample<Item>(items: readonly Item[], count: number, random: Random): Item[] {
  const left = items.slice();
  const drawn: Item[] = [];
  while (drawn.length < count && left.length > 0) {
    drawn.push(...left.splice(randomInteger(0, left.length - 1, random), 1));
  }
  return drawn;
}

export function shuffle<Item>(items: readonly Item[], random: Random): Item[] {
  return sample(items, items.length, random);
}
