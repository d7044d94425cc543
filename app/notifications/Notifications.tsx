import type { ReactElement } from 'react';

export function Notifications(): ReactElement | null {
  return null;
}
