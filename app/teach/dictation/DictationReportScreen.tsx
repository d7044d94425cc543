import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WithClip } from '@/app/clips/WithClip';
import type { ScreenProps } from '@/app/navigation/stack';
import { Header, IconButton, Screen } from '@/components/ui';

import { DeleteClipButton } from '../clips/DeleteClipButton';
import { useOwnClips } from '../clips/useOwnClips';
import { ClassResults } from './ClassResults';

export function DictationReportScreen({
  route,
  navigation,
}: ScreenProps<'DictationReport'>): ReactElement {
  const { t } = useTranslation();
  const items = useOwnClips('dictationItems');
  const { itemId } = route.params;
  const title = t('dictation.title');
  return (
    <WithClip from={items} id={itemId} title={title}>
      {(item) => (
        <Screen
          header={
            <Header title={title} subtitle={t('clips.level', { level: item.level })}>
              <IconButton
                icon="create-outline"
                label={t('common.edit')}
                onPress={() => navigation.navigate('DictationEditor', { itemId })}
              />
              <DeleteClipButton
                collection="dictationItems"
                clip={item}
                onDeleted={() => navigation.goBack()}
              />
            </Header>
          }
        >
          <ClassResults item={item} />
        </Screen>
      )}
    </WithClip>
  );
}
