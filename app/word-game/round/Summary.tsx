import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Footer, Notice, Scroll, SectionTitle } from '@/components/ui';
import { type Round, summariseRound } from '@/domain/word-game/round';
import { useJustAppeared } from '@/hooks/useJustAppeared';

import { useWordsToReview } from '../review/useWordsToReview';
import { SentenceCard } from '../SentenceCard';
import { HearButton } from '../speech/HearButton';
import type { Speech } from '../speech/useSpeech';
import type { Game } from './game';
import { ScoreCard } from './ScoreCard';

type Props = { game: Game; round: Round; speech: Speech };

export function Summary({ game, round, speech }: Props): ReactElement {
  const { t } = useTranslation();
  const justAppeared = useJustAppeared();
  const toReview = useWordsToReview().data;
  const { missed } = summariseRound(round);
  const missedWords =
    toReview?.filter(({ sentence }) => missed.some(({ id }) => id === sentence.id)) ?? [];
  const allCleared = round.mode === 'review' && toReview?.length === 0;

  return (
    <>
      <Scroll>
        <ScoreCard round={round} />
        {round.mode === 'review' && toReview && <WordsLeft count={toReview.length} />}
        {missed.length > 0 && <SectionTitle title={t('wordGame.summary.missed')} />}
        {missed.map((sentence) => (
          <SentenceCard
            key={sentence.id}
            sentence={sentence}
            trailing={<HearButton sentence={sentence} speech={speech} />}
          />
        ))}
      </Scroll>
      <Footer>
        {missedWords.length > 0 && (
          <Button
            label={t('wordGame.summary.reviewNow')}
            disabled={justAppeared}
            onPress={() => game.startReview(missedWords)}
          />
        )}
        <Button
          label={t(allCleared ? 'wordGame.play' : 'wordGame.summary.playAgain')}
          variant={missedWords.length > 0 ? 'secondary' : 'primary'}
          disabled={justAppeared}
          onPress={() => game.open(allCleared ? 'game' : round.mode)}
        />
      </Footer>
    </>
  );
}

function WordsLeft({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  if (count > 0) return <Notice icon="refresh" title={t('wordGame.review.words', { count })} />;
  return <Notice tone="right" icon="checkmark-done" title={t('wordGame.summary.allCleared')} />;
}
