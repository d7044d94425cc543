import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NothingToReview({ onPlay }: { onPlay: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="celebrate"
      title={t('wordGame.review.none')}
      hint={t('wordGame.review.noneHint')}
      action={{ label: t('wordGame.play'), onPress: onPlay }}
    />
  );
}
