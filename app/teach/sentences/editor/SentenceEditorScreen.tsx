import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { useClassSentences } from '@/app/word-game/useSentences';
import { EmptyState, Header, Loaded, Screen } from '@/components/ui';
import { LIMITS } from '@/domain/limits';

import { SentenceEditor } from './SentenceEditor';

export function SentenceEditorScreen({
  route,
  navigation,
}: ScreenProps<'SentenceEditor'>): ReactElement {
  const { t } = useTranslation();
  const { sentenceId, page } = route.params;
  const sentences = useClassSentences();
  const all = sentences.data ?? [];
  if (!sentenceId)
    return <SentenceEditor page={page} classIsFull={all.length >= LIMITS.sentencesInClass} />;

  const sentence = all.find(({ id }) => id === sentenceId);
  if (sentence) return <SentenceEditor sentence={sentence} />;
  return (
    <Screen header={<Header title={t('sentences.editor.editTitle')} />}>
      <Loaded from={sentences}>
        {() => (
          <EmptyState
            illustration="book"
            title={t('sentences.editor.gone')}
            action={{ label: t('sentences.editor.backToList'), onPress: () => navigation.goBack() }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
