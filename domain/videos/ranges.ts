import type { PlayedRange } from '../documents/videos';

/** A player reports its position a little late, so a gap this short was not a skip. */
const SLIVER_SEC = 0.5;
export const MOST_RANGES_KEPT = 300;

/** Keeps floating-point error from building up: 0.1 + 0.2 seconds are 0.3. */
export function roundToMillisecond(seconds: number): number {
  return Math.round(seconds * 1000) / 1000;
}

function isSliver(from: number, to: number): boolean {
  return roundToMillisecond(to - from) <= SLIVER_SEC;
}

function lengthOf({ from, to }: PlayedRange): number {
  return to - from;
}

function fitToLesson({ from, to }: PlayedRange, durationSec: number): PlayedRange {
  return {
    from: isSliver(0, from) ? 0 : roundToMillisecond(from),
    to: isSliver(to, durationSec) ? durationSec : roundToMillisecond(to),
  };
}

function keepLongest(ranges: PlayedRange[]): PlayedRange[] {
  if (ranges.length <= MOST_RANGES_KEPT) return ranges;
  return [...ranges]
    .sort((first, second) => lengthOf(second) - lengthOf(first))
    .slice(0, MOST_RANGES_KEPT)
    .sort((first, second) => first.from - second.from);
}

/** The parts played: in order, apart from each other and within the lesson. */
export function mergeRanges(ranges: PlayedRange[], durationSec: number): PlayedRange[] {
  const inOrder = ranges
    .filter(({ from, to }) => from < to && from < durationSec)
    .map((range) => fitToLesson(range, durationSec))
    .sort((first, second) => first.from - second.from);

  const merged: PlayedRange[] = [];
  for (const range of inOrder) {
    const last = merged.at(-1);
    if (last && isSliver(last.to, range.from)) last.to = Math.max(last.to, range.to);
    else merged.push(range);
  }
  return keepLongest(merged);
}

export function playedSeconds(merged: PlayedRange[]): number {
  return roundToMillisecond(merged.reduce((total, range) => total + lengthOf(range), 0));
}

/** Where the first part that was jumped over begins. What merely lies ahead is not skipped. */
export function firstSkippedSecond(
  [first, second]: PlayedRange[],
  positionSec: number,
): number | null {
  if (!first) return null;
  if (first.from > 0) return 0;
  return isSliver(first.to, second?.from ?? positionSec) ? null : first.to;
}
