import { sentenceWith, wrongWordWith } from '@/tests/fixtures/documents';

import { selectReviewSentences, wordsToReview } from './review';

/** Takes wrong words by one-letter sentence id, and spells out the order in which they are asked. */
function askedOrder(words) {
  const records = Object.entries(words).map(([sentenceId, fields]) =>
    wrongWordWith({ sentenceId, ...fields }),
  );
  const sentences = Object.keys(words).map((id) => sentenceWith({ id }));
  return selectReviewSentences(wordsToReview(records, sentences))
    .map(({ id }) => id)
    .join('');
}

test('one wrong word is enough, and is asked twice', () => {
  expect(askedOrder({ a: {} })).toBe('aa');
});

test('a word that is half cleared is asked once', () => {
  expect(askedOrder({ a: { streak: 1 } })).toBe('a');
});

test('the most missed word comes first', () => {
  expect(askedOrder({ a: { missCount: 1 }, b: { missCount: 3 } })).toBe('baba');
});

test('the two askings of a word are kept apart where possible', () => {
  expect(askedOrder({ a: { missCount: 3, streak: 1 }, b: {} })).toBe('bab');
});

test('a round takes as many words as ten questions can clear', () => {
  expect(askedOrder({ a: {}, b: {}, c: {}, d: {}, e: {}, f: {} })).toBe('abcdeabcde');
});

test('a cleared word is not asked', () => {
  expect(askedOrder({ a: { streak: 2, cleared: true }, b: {} })).toBe('bb');
});

test('a deleted sentence leaves the list', () => {
  expect(wordsToReview([wrongWordWith()], [sentenceWith({ deleted: true })])).toEqual([]);
});
