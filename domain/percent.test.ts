import { percentOf } from './percent';

test('an exact half rounds up, so 23 of 40 is 58', () => {
  expect(percentOf(23, 40)).toBe(58);
});

test('a share of nothing is 0', () => {
  expect(percentOf(0, 0)).toBe(0);
});
