import * as fc from 'fast-check';

import { anyRandom, propertyRuns, seededRandom } from '@/tests/fixtures/chance';
import { sentenceWith } from '@/tests/fixtures/documents';

import { audienceVotes, friendsWord } from './lifelines';

function forAnyAudience(check) {
  const options = ['tea', 'chair', 'shoes', 'rain'];
  const extremes = fc.constantFrom(0, 0.999999).map((value) => () => value);
  fc.assert(
    fc.property(fc.nat(3), fc.oneof(anyRandom, extremes), (right, random) => {
      check(audienceVotes(options, options[right], random), right);
    }),
    propertyRuns,
  );
}

function tenThousandCalls(sentence) {
  const random = seededRandom();
  return Array.from({ length: 10_000 }, () => friendsWord(sentence, random));
}

test('the audience gives the right option between 45% and 75%', () => {
  forAnyAudience((votes, right) => {
    expect(votes[right]).toBeGreaterThanOrEqual(45);
    expect(votes[right]).toBeLessThanOrEqual(75);
  });
});

test('the audience bars total 100', () => {
  forAnyAudience((votes) => expect(votes.reduce((total, vote) => total + vote)).toBe(100));
});

test('each of the four bars is a whole number from zero up', () => {
  forAnyAudience((votes) => {
    expect(votes.filter((vote) => Number.isInteger(vote) && vote >= 0)).toHaveLength(4);
  });
});

test('the friend is right four times in five', () => {
  const right = tenThousandCalls(sentenceWith({ answer: 'tea' })).filter((word) => word === 'tea');

  expect(Math.abs(right.length - 8000)).toBeLessThan(150);
});

test('a mistaken friend may name any of the distractors', () => {
  const sentence = sentenceWith();

  const mistakes = tenThousandCalls(sentence).filter((word) => word !== sentence.answer);

  expect(new Set(mistakes)).toEqual(new Set(sentence.distractors));
});
