import type { Sentence } from '../documents/wordGame';

/** Six rounds' worth, and few enough for camera photos to fit in the phone's media cache. */
const MOST_PICTURES_AHEAD = 60;

function latestPageFirst(first: Sentence, second: Sentence): number {
  return second.page - first.page || (first.id < second.id ? -1 : 1);
}

/** Sorting page numbers is many times faster than sorting a whole coursebook. */
function earliestPageAhead(available: Sentence[]): number {
  const pages = available.filter(({ imageUrl }) => imageUrl !== null).map(({ page }) => page);
  return new Int32Array(pages).sort().reverse()[MOST_PICTURES_AHEAD] ?? 0;
}

/**
 * The latest sentences, as far back as the phone fetches pictures ahead. A round that starts with
 * no signal is drawn from these, so that it has its pictures.
 */
export function offlineSentences(available: Sentence[]): Sentence[] {
  const earliestPage = earliestPageAhead(available);
  const latest = available.filter(({ page }) => page >= earliestPage).sort(latestPageFirst);
  const firstLeftOut = latest.filter(({ imageUrl }) => imageUrl !== null)[MOST_PICTURES_AHEAD];
  return firstLeftOut ? latest.slice(0, latest.indexOf(firstLeftOut)) : latest;
}

export function picturesOf(sentences: Sentence[]): string[] {
  return sentences.flatMap(({ imageUrl }) => imageUrl ?? []);
}
