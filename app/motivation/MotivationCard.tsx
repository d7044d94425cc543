import type { ReactElement } from 'react';

export function MotivationCard(): ReactElement | null {
  return null;
}
