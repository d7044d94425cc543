import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { splitWords } from '@/domain/typed-text/splitWords';

import { ClipLibraryScreen } from '../clips/ClipLibraryScreen';
import { useOwnClips } from '../clips/useOwnClips';

export function DictationLibraryScreen({
  navigation,
}: ScreenProps<'DictationLibrary'>): ReactElement {
  const { t } = useTranslation();
  const items = useOwnClips('dictationItems');
  return (
    <ClipLibraryScreen
      kind="dictation"
      items={items}
      titleOf={({ transcript }) => transcript}
      detailOf={({ transcript }) =>
        t('dictationEditor.words', { count: splitWords(transcript).length })
      }
      onOpen={(itemId) => navigation.navigate('DictationReport', { itemId })}
      onAdd={(level) => navigation.navigate('DictationEditor', { level })}
    />
  );
}
