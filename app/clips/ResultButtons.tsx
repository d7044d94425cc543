import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';

type Props = { nextId: string | null; onRetry: () => void };

/** The next clip takes this screen's place, so going back always leads to the list. */
export function ResultButtons({ nextId, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <Button fill variant="secondary" label={t('common.retry')} onPress={onRetry} />
      {nextId ? (
        <Button
          fill
          label={t('clips.next')}
          onPress={() => navigation.dispatch(CommonActions.setParams({ itemId: nextId }))}
        />
      ) : (
        <Button fill label={t('clips.backToList')} onPress={() => navigation.goBack()} />
      )}
    </Row>
  );
}
