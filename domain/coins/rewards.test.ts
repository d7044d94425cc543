import { coinsForAnswer, coinsForAssignment, coinsForPractice } from './rewards';

test.each([
  ['a correct answer', true, false, 10],
  ['a correct answer after a lifeline', true, true, 5],
  ['a wrong answer', false, false, 0],
  ['a wrong answer after a lifeline', false, true, 0],
])('%s earns its coins', (_name, correct, usedLifeline, coins) => {
  expect(coinsForAnswer({ correct, usedLifeline })).toBe(coins);
});

test('practice pays from 60% on', () => {
  expect([59, 60, 100].map(coinsForPractice)).toEqual([0, 5, 5]);
});

test('an assignment pays a fifth of its score, rounded down', () => {
  expect([4, 80, 84, 100].map(coinsForAssignment)).toEqual([0, 16, 16, 20]);
});
