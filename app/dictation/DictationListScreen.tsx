import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { Illustration, ListRow } from '@/components/ui';
import { SIZE } from '@/constants/theme';

import { ClipListScreen } from '../clips/ClipListScreen';
import { useDictationClips } from './useDictationClips';

export function DictationListScreen({ navigation }: ScreenProps<'DictationList'>): ReactElement {
  const { t } = useTranslation();
  const clips = useDictationClips();
  return (
    <ClipListScreen
      kind="dictation"
      clips={clips}
      titleOf={({ number }) => t('dictation.clip', { number })}
      lead={
        <ListRow
          leading={<Illustration name="dictation" size={SIZE.tap} />}
          title={t('dictation.missed.title')}
          subtitle={t('dictation.missed.source')}
          onPress={() => navigation.navigate('DictationMissedWords')}
        />
      }
    />
  );
}
