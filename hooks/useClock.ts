import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { Instant } from '@/domain/fields';

const CLOCK_CHECK_MS = 30_000;

/** Something that depends on the time. The caller renders again only when it changes. */
export function useClock<Value extends string | boolean>(read: (now: Instant) => Value): Value {
  return useSyncExternalStore(watchClock, () => read(Date.now()));
}

function watchClock(check: () => void): () => void {
  const timer = setInterval(check, CLOCK_CHECK_MS);
  const stopOnForeground = focusManager.subscribe(check);
  return () => {
    clearInterval(timer);
    stopOnForeground();
  };
}
