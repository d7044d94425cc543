import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow } from '@/components/ui';

import { useWordsToReview } from './review/useWordsToReview';

/** Shown only while there is something to review. */
export function ReviewRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useWordsToReview().data?.length ?? 0;
  if (count === 0) return null;
  return (
    <ListRow
      leading={<Icon name="refresh" tone="accent" />}
      title={t('wordGame.review.words', { count })}
      onPress={() => navigation.navigate('Review')}
    />
  );
}
