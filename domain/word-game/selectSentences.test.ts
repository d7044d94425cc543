import * as fc from 'fast-check';

import { anyRandom, propertyRuns, seededRandom } from '@/tests/fixtures/chance';
import { sentenceWith } from '@/tests/fixtures/documents';

import { recentlySeenAfter, selectSentences } from './selectSentences';

const onPages = (pages) => pages.map((page, index) => sentenceWith({ id: `s${index}`, page }));
const idsOf = (sentences) => sentences.map(({ id }) => id);

function select(book, options = {}) {
  const usual = { currentPage: 12, recentlySeenIds: [], random: seededRandom() };
  return selectSentences(book, { ...usual, ...options });
}

/** Rounds on page 12, from any book of 20 pages that has enough sentences by then. */
function forAnyRound(check) {
  const reached = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 4, maxLength: 40 });
  const ahead = fc.array(fc.integer({ min: 13, max: 20 }));
  const seen = fc.uniqueArray(fc.nat(20).map((index) => `s${index}`));
  fc.assert(
    fc.property(reached, ahead, seen, anyRandom, (pages, later, recentlySeenIds, random) => {
      check(select(onPages([...pages, ...later]), { recentlySeenIds, random }), pages);
    }),
    propertyRuns,
  );
}

test('a round always has ten questions', () => {
  forAnyRound((round) => expect(round).toHaveLength(10));
});

test('no sentence is from beyond the page reached', () => {
  forAnyRound((round) => expect(round.filter(({ page }) => page > 12)).toEqual([]));
});

test('at least half come from the three highest pages that have sentences', () => {
  forAnyRound((round, pages) => {
    const recentPages = [...new Set(pages)].sort((a, b) => b - a).slice(0, 3);
    const recent = round.filter(({ page }) => recentPages.includes(page));
    expect(recent.length).toBeGreaterThanOrEqual(5);
  });
});

test('no sentence comes twice running', () => {
  forAnyRound((round) => {
    expect(round.filter((sentence, slot) => sentence === round[slot - 1])).toEqual([]);
  });
});

test('a sentence of an older page repeats only once every sentence has been asked', () => {
  const round = select(onPages([1, 2, 3, 4, 5, 10, 11, 12]));

  expect(idsOf(round.filter(({ page }) => page < 10)).sort()).toEqual(
    idsOf(onPages([1, 2, 3, 4, 5])),
  );
});

test('ten sentences on recent pages are each asked once', () => {
  const round = select(onPages(Array(10).fill(12)));

  expect(new Set(idsOf(round)).size).toBe(10);
});

test('three sentences are too few for a round', () => {
  expect(select(onPages([1, 2, 3, 13]))).toEqual([]);
});

test('a deleted sentence is never asked', () => {
  const deleted = sentenceWith({ id: 'gone', page: 12, deleted: true });

  expect(idsOf(select([...onPages([1, 2, 3, 4]), deleted]))).not.toContain('gone');
});

test('sentences not seen lately come first, then those seen longest ago', () => {
  const book = onPages(Array(20).fill(12));
  const recentlySeenIds = idsOf(book.slice(6));

  const round = select(book, { recentlySeenIds });

  expect(idsOf(round).sort()).toEqual(idsOf(book.slice(0, 10)));
});

test('a sentence seen again becomes the latest seen', () => {
  expect(recentlySeenAfter(['a', 'b', 'c'], ['a', 'd', 'a'])).toEqual(['b', 'c', 'a', 'd']);
});

test('only the latest 200 seen sentences are remembered', () => {
  const seen = idsOf(onPages(Array(200).fill(1)));

  expect(recentlySeenAfter(seen, ['new'])).toEqual([...seen.slice(1), 'new']);
});
