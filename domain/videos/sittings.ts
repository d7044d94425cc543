import { HOUR_MS } from '../classTime';
import type { Sitting } from '../documents/videos';
import { mergeRanges } from './ranges';

// Midnight falls on a quarter of an hour in every time zone, so no sitting spans two class days.
const SITTING_MS = HOUR_MS / 4;
const MOST_SITTINGS_KEPT = 20;

function areTogether(first: Sitting, second: Sitting): boolean {
  return Math.floor(first.at / SITTING_MS) === Math.floor(second.at / SITTING_MS);
}

/** Earliest first, in whatever order the phones reported them. */
export function sittingsAfter(sittings: Sitting[], watch: Sitting, durationSec: number): Sitting[] {
  const together = [watch, ...sittings.filter((sitting) => areTogether(sitting, watch))];
  const joined = {
    at: Math.max(...together.map(({ at }) => at)),
    ranges: mergeRanges(
      together.flatMap(({ ranges }) => ranges),
      durationSec,
    ),
  };
  return [joined, ...sittings.filter((sitting) => !areTogether(sitting, watch))]
    .sort((first, second) => first.at - second.at)
    .slice(0, MOST_SITTINGS_KEPT);
}
