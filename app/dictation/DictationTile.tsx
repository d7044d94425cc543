import type { ReactElement } from 'react';

export function DictationTile(): ReactElement | null {
  return null;
}
