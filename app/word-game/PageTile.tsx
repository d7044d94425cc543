import type { ReactElement } from 'react';

export function PageTile(): ReactElement | null {
  return null;
}
