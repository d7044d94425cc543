import type { ReactElement } from 'react';

export function CurrentAssignmentCard(): ReactElement | null {
  return null;
}
