import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';

import { ClipLibraryScreen } from '../clips/ClipLibraryScreen';
import { useOwnClips } from '../clips/useOwnClips';

export function ListeningLibraryScreen({
  navigation,
}: ScreenProps<'ListeningLibrary'>): ReactElement {
  const { t } = useTranslation();
  const items = useOwnClips('listeningItems');
  return (
    <ClipLibraryScreen
      kind="listening"
      items={items}
      titleOf={({ title }) => title}
      detailOf={({ questions }) => t('listening.editor.questions', { count: questions.length })}
      onOpen={(itemId) => navigation.navigate('ListeningEditor', { itemId })}
      onAdd={(level) => navigation.navigate('ListeningEditor', { level })}
    />
  );
}
