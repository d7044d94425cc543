import type { ReactElement } from 'react';

export function NotificationPrompt(): ReactElement | null {
  return null;
}
