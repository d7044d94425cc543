export const GAP = '___';

export function normaliseGaps(text: string): string {
  return text.replace(/_{3,}/g, GAP);
}

export function countGaps(text: string): number {
  return normaliseGaps(text).split(GAP).length - 1;
}

/** Splits at the first gap. A draft without one is all `before`, so it can still be previewed. */
export function splitAtGap(text: string): { before: string; after: string } {
  const [before = '', ...rest] = normaliseGaps(text).split(GAP);
  return { before, after: rest.join(GAP) };
}

export function fillGap(text: string, word: string): string {
  // Given as a function, so that a `$` in the word is not read as a replacement pattern.
  return normaliseGaps(text).replace(GAP, () => word);
}
