import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SentenceCard } from '@/app/word-game/SentenceCard';
import { EmptyState, Icon, IconButton, List, ListRow, SectionTitle } from '@/components/ui';
import type { Sentence } from '@/domain/documents/wordGame';
import { findSentences } from '@/domain/sentences/findSentences';

type Props = { sentences: Sentence[]; search: string; onRefresh: () => Promise<unknown> };

export function SentenceList({ sentences, search, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const found = useMemo(() => findSentences(sentences, search), [sentences, search]);

  function renderRow(sentence: Sentence, index: number): ReactElement {
    return (
      <>
        {found[index - 1]?.page !== sentence.page && <PageHeading page={sentence.page} />}
        <SentenceCard
          sentence={sentence}
          trailing={sentence.imageUrl !== null && <Icon name="image-outline" tone="muted" />}
          onPress={() => navigation.navigate('SentenceEditor', { sentenceId: sentence.id })}
        />
      </>
    );
  }

  const empty =
    sentences.length > 0 ? (
      <EmptyState title={t('common.noMatches')} hint={t('sentences.noMatchesHint')} />
    ) : (
      <EmptyState illustration="book" title={t('sentences.none')} hint={t('sentences.noneHint')} />
    );

  return (
    <List
      // A new search starts from the top.
      key={search}
      items={found}
      renderRow={renderRow}
      header={search === '' && found.length > 0 ? <MostMissedRow /> : undefined}
      empty={empty}
      onRefresh={onRefresh}
    />
  );
}

function PageHeading({ page }: { page: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SectionTitle
      title={t('common.page', { page })}
      trailing={
        <IconButton
          icon="add"
          variant="quiet"
          label={t('sentences.addToPage', { page })}
          onPress={() => navigation.navigate('SentenceEditor', { page })}
        />
      }
    />
  );
}

function MostMissedRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Icon name="stats-chart" tone="accent" />}
      title={t('sentences.missed.title')}
      subtitle={t('sentences.missed.invitation')}
      onPress={() => navigation.navigate('MostMissedSentences')}
    />
  );
}
