import { randomInt } from 'node:crypto';

import type { Clip } from '@/domain/documents/practice';
import { formatDuration } from '@/domain/duration';

/**
 * A level's list holds other tests' clips too, and a dictation has no title. These fields put a
 * clip at the top of the list, with a length that tells it from the others.
 */
export function easyToFind() {
  return { createdAt: -Date.now(), durationSec: randomInt(100 * 3600, 1000 * 3600) };
}

export function rowOf(clip: Clip) {
  return new RegExp(formatDuration(clip.durationSec));
}
