import type { ReactElement } from 'react';

export function KeepWatchingCard(): ReactElement | null {
  return null;
}
