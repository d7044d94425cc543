import { array, assert, constantFrom, oneof, property, string } from 'fast-check';
import { levenshtein } from 'edit-distance';

import { gradeDictation } from './gradeDictation';

const SEEDED = { seed: 41, numRuns: 300 };

const words = array(constantFrom('a', 'an', 'green', 'gren', 'tea', 'the', 'then'), {
  maxLength: 12,
});
const anyText = oneof(
  string({ unit: 'binary' }),
  string({ unit: constantFrom(...'aİıé10 .,:-’´“\n\u0301\u200B\uD800'), maxLength: 30 }),
);

test('the mistakes marked are as many as the edit distance', () => {
  const one = () => 1;
  const differs = (a, b) => Number(a !== b);

  assert(
    property(words, words, (expected, typed) => {
      const { mistakes } = gradeDictation(expected.join(' '), typed.join(' '));

      expect(mistakes).toBe(levenshtein(expected, typed, one, one, differs).distance);
    }),
    SEEDED,
  );
});

test('the marks rebuild the transcript with its case and punctuation', () => {
  const written = array(constantFrom('Tea,', '“green”', 'twenty-one', 'a.m.', 'the — an', 'a/an'));

  assert(
    property(written, words, (expected, typed) => {
      const rebuilt = gradeDictation(expected.join(' '), typed.join(' '))
        .words.filter((word) => word.mark !== 'extra')
        .map((word) => (word.spaceAfter ? `${word.text} ` : word.text));

      expect(rebuilt.join('')).toBe(expected.join(' '));
    }),
    SEEDED,
  );
});

test('the marks rebuild what was typed', () => {
  assert(
    property(words, words, (expected, typed) => {
      const rebuilt = gradeDictation(expected.join(' '), typed.join(' '))
        .words.filter((word) => word.mark !== 'missing')
        .map((word) => word.typed ?? word.text);

      expect(rebuilt).toEqual(typed);
    }),
    SEEDED,
  );
});

test('no Unicode text makes grading throw', () => {
  assert(
    property(anyText, anyText, (transcript, typed) => {
      expect(() => gradeDictation(transcript, typed)).not.toThrow();
    }),
    SEEDED,
  );
});

test('any text typed exactly has no mistakes', () => {
  assert(
    property(anyText, (text) => {
      expect(gradeDictation(text, text).mistakes).toBe(0);
    }),
    SEEDED,
  );
});
