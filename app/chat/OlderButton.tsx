import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

import type { Older } from './usePages';

/** Ends a list that has more. Scrolling loads it too, so this is mostly a spinner or a retry. */
export function OlderButton({ older }: { older: Older }): ReactElement | null {
  const { t } = useTranslation();
  if (!older.exists) return null;
  return (
    <Button
      variant="quiet"
      label={t('chat.showOlder')}
      busy={older.busy}
      onPress={() => older.load('tap')}
    />
  );
}
