import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { Badge, Button, Header, List, Loaded, ProgressRing, Screen, Text } from '@/components/ui';
import type { ReviewWord } from '@/domain/word-game/review';
import { answersStillNeeded, STREAK_TO_CLEAR } from '@/domain/word-game/wrongWords';

import { useUnfinishedRound } from '../round/useUnfinishedRound';
import { SentenceCard } from '../SentenceCard';
import { NothingToReview } from './NothingToReview';
import { useWordsToReview } from './useWordsToReview';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const words = useWordsToReview();
  const unfinished = useUnfinishedRound('review');
  const count = words.data?.length ?? 0;

  return (
    <Screen
      header={
        <Header
          title={t('wordGame.modes.review')}
          subtitle={count > 0 ? t('wordGame.review.words', { count }) : undefined}
        />
      }
      footer={
        count > 0 && (
          <Button
            label={t(unfinished ? 'wordGame.review.resume' : 'wordGame.review.start')}
            onPress={() => navigation.navigate('Round', { mode: 'review' })}
          />
        )
      }
    >
      <Loaded from={words}>
        {(toReview) => (
          <List
            items={toReview.map((entry) => ({ ...entry, id: entry.word.id }))}
            header={count > 0 ? <Text tone="muted">{t('wordGame.review.rule')}</Text> : undefined}
            renderRow={({ word, sentence }) => <WrongWordCard word={word} sentence={sentence} />}
            empty={<NothingToReview onPlay={() => navigation.replace('Round', { mode: 'game' })} />}
            onRefresh={words.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}

// The list lies under its round, where every answer would otherwise draw every row again.
const WrongWordCard = memo(function WrongWordCard({ word, sentence }: ReviewWord): ReactElement {
  const { t } = useTranslation();
  return (
    <SentenceCard
      sentence={sentence}
      trailing={
        <ProgressRing
          tone="right"
          fraction={word.streak / STREAK_TO_CLEAR}
          label={`${word.streak}/${STREAK_TO_CLEAR}`}
        />
      }
    >
      <Badge tone="wrong" label={t('wordGame.review.missed', { count: word.missCount })} />
      <Badge
        tone={word.streak > 0 ? 'right' : 'muted'}
        label={t('wordGame.review.needed', { answers: answersStillNeeded(word) })}
      />
    </SentenceCard>
  );
});
