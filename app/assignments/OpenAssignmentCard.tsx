import type { ReactElement } from 'react';

export function OpenAssignmentCard(): ReactElement | null {
  return null;
}
