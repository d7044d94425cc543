import type { Instant } from '../fields';

/** A change is later than what it replaces, whatever this phone's clock says. */
export function timeOfChange(now: Instant, replacedAt: Instant | null = null): Instant {
  return replacedAt === null ? now : Math.max(now, replacedAt + 1);
}
