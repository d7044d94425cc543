import { useDeferredValue } from 'react';

/** False as the caller appears and true just after, for parts that a tap's answer should not wait for. */
export function useAfterFirstDraw(): boolean {
  return useDeferredValue(true, false);
}
