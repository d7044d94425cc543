import type { ReactElement } from 'react';

export function RankTile(): ReactElement | null {
  return null;
}
