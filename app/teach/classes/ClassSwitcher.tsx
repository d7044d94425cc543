import type { ReactElement } from 'react';

export function ClassSwitcher(): ReactElement | null {
  return null;
}
