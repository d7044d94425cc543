import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SentenceCard } from '@/app/word-game/SentenceCard';
import {
  Badge,
  Column,
  EmptyState,
  Header,
  List,
  Loaded,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import type { MissedSentence } from '@/domain/sentences/mostMissedSentences';

import { MISSES_COUNTED, useMostMissed } from './useMostMissed';

export function MostMissedScreen(): ReactElement {
  const { t } = useTranslation();
  const mostMissed = useMostMissed();
  return (
    <Screen
      header={
        <Header
          title={t('sentences.missed.title')}
          subtitle={t('sentences.missed.basis', { misses: MISSES_COUNTED })}
        />
      }
    >
      <Loaded from={mostMissed}>
        {(missed) => (
          <List
            items={missed.map((entry) => ({ ...entry, id: entry.sentence.id }))}
            renderRow={(entry) => <MissedCard {...entry} />}
            empty={
              <EmptyState
                illustration="wordGame"
                title={t('sentences.missed.none')}
                hint={t('sentences.missed.noneHint')}
              />
            }
            onRefresh={mostMissed.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function MissedCard({ sentence, misses, learners, pickedMost }: MissedSentence): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SentenceCard
      sentence={sentence}
      onPress={() => navigation.navigate('SentenceEditor', { sentenceId: sentence.id })}
    >
      <Column gap="sm" fill>
        <Text variant="label">
          {t('sentences.missed.pickedMost', { word: pickedMost.value, times: pickedMost.count })}
        </Text>
        <Row gap="xs" wrap>
          <Badge tone="wrong" label={t('sentences.missed.misses', { count: misses })} />
          <Badge label={t('sentences.missed.learners', { count: learners })} />
          <Badge tone="accent" label={t('common.page', { page: sentence.page })} />
        </Row>
      </Column>
    </SentenceCard>
  );
}
