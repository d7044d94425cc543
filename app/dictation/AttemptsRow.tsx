import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow } from '@/components/ui';

import type { DictationClip } from './useDictationClips';

export function AttemptsRow({ clip }: { clip: DictationClip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = t('dictation.attempts.count', { count: clip.attempts.length });
  return (
    <ListRow
      leading={<Icon name="time-outline" tone="accent" size={24} />}
      title={t('dictation.attempts.title')}
      subtitle={`${count} · ${t('clips.best', { value: clip.bestPct })}`}
      onPress={() => navigation.navigate('DictationAttempts', { itemId: clip.id })}
    />
  );
}
