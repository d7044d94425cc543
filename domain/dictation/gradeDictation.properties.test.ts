import { array, assert, constantFrom, oneof, property, string } from 'fast-check';
import { levenshtein } from 'edit-distance';

import { propertyRuns } from '@/tests/fixtures/chance';

import { gradeDictation } from './gradeDictation';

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
    propertyRuns,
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
    propertyRuns,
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
    propertyRuns,
  );
});

test('no Unicode text makes grading throw', () => {
  assert(
    property(anyText, anyText, (transcript, typed) => {
      expect(() => gradeDictation(transcript, typed)).not.toThrow();
    }),
    propertyRuns,
  );
});

test('any text typed exactly has no mistakes', () => {
  assert(
    property(anyText, (text) => {
      expect(gradeDictation(text, text).mistakes).toBe(0);
    }),
    propertyRuns,
  );
});
