import * as fc from 'fast-check';

import { propertyRuns } from '@/tests/fixtures/chance';

import { firstSkippedSecond, mergeRanges, MOST_RANGES_KEPT, playedSeconds } from './ranges';

const range = (from, to) => ({ from, to });

test('overlapping parts become one', () => {
  expect(mergeRanges([range(50, 90), range(0, 60)], 100)).toEqual([range(0, 90)]);
});

test('slivers at the start, in the middle and at the end are closed', () => {
  expect(mergeRanges([range(0.2, 40), range(40.3, 99.6)], 100)).toEqual([range(0, 100)]);
});

test('a skipped second stays skipped', () => {
  expect(mergeRanges([range(0, 40), range(41, 50)], 100)).toHaveLength(2);
});

test('what lies past the end of the lesson is cut off', () => {
  expect(mergeRanges([range(95, 500), range(600, 700)], 100)).toEqual([range(95, 100)]);
});

test('an empty or backwards range adds nothing', () => {
  expect(mergeRanges([range(5, 5), range(90, 10)], 100)).toEqual([]);
});

test('past the most ranges kept, the shortest are dropped', () => {
  const crumbs = Array.from({ length: 1000 }, (_, index) => range(index * 2, index * 2 + 1));

  const merged = mergeRanges([...crumbs, range(3000, 3500)], 3600);

  expect(merged).toHaveLength(MOST_RANGES_KEPT);
  expect(merged.at(-1)).toEqual(range(3000, 3500));
});

test('the total is the number of different seconds played', () => {
  const anyPart = fc.tuple(fc.nat(80), fc.nat(20));
  fc.assert(
    fc.property(fc.array(anyPart), (parts) => {
      const ranges = parts.map(([from, length]) => range(from, from + length));
      const seconds = parts.flatMap(([from, length]) => Array.from({ length }, (_, n) => from + n));
      expect(playedSeconds(mergeRanges(ranges, 100))).toBe(new Set(seconds).size);
    }),
    propertyRuns,
  );
});

test('merging one part at a time, backwards, gives what merging them all at once does', () => {
  const anyRange = fc
    .tuple(fc.nat(700), fc.nat(70))
    .map(([from, length]) => range(from / 7, (from + length) / 7));
  fc.assert(
    fc.property(fc.array(anyRange), (ranges) => {
      const stepwise = ranges.reduceRight((kept, next) => mergeRanges([...kept, next], 100), []);
      expect(stepwise).toEqual(mergeRanges(ranges, 100));
    }),
    propertyRuns,
  );
});

test.each([
  ['nothing was played', [], 0, null],
  ['the learner only stopped early', [range(0, 40)], 40, null],
  ['the learner jumped to the end', [range(0, 40)], 100, 40],
  ['the opening was skipped', [range(10, 40)], 40, 0],
  ['two parts were skipped', [range(0, 5), range(20, 30), range(95, 100)], 100, 5],
])('the first skipped second is right when %s', (_name, ranges, positionSec, skipped) => {
  expect(firstSkippedSecond(ranges, positionSec)).toBe(skipped);
});
