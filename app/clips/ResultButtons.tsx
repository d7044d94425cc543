import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';
import { useJustAppeared } from '@/hooks/useJustAppeared';

type Props = { nextId: string | null; onRetry: () => void };

/** The next clip takes this screen's place, so going back always leads to the list. */
export function ResultButtons({ nextId, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const justAppeared = useJustAppeared();

  function goOn(): void {
    if (nextId) navigation.dispatch(CommonActions.setParams({ itemId: nextId }));
    else navigation.goBack();
  }

  return (
    <Row>
      <Button
        fill
        variant="secondary"
        label={t('common.retry')}
        disabled={justAppeared}
        onPress={onRetry}
      />
      <Button
        fill
        label={t(nextId ? 'clips.next' : 'clips.backToList')}
        disabled={justAppeared}
        onPress={goOn}
      />
    </Row>
  );
}
