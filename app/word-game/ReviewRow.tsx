import type { ReactElement } from 'react';

export function ReviewRow(): ReactElement | null {
  return null;
}
