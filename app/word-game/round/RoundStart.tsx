import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Loaded, Scroll } from '@/components/ui';
import { useUser } from '@/contexts/session';
import { isEnoughForRound } from '@/domain/word-game/selectSentences';

import { NothingToReview } from '../review/NothingToReview';
import { useWordsToReview } from '../review/useWordsToReview';
import { useAvailableSentences, useClassSentences } from '../useSentences';
import type { Game } from './game';

/** Starts a round as soon as the phone has enough sentences, and until then says why not. */
export function GameStart({ game }: { game: Game }): ReactElement {
  const { currentPage } = useUser();
  const sentences = useAvailableSentences({ checkOnMount: false });

  useLayoutEffect(() => {
    if (sentences.data) game.startRound(sentences.data, currentPage);
  }, [game, sentences.data, currentPage]);

  return (
    <Loaded from={sentences}>
      {(available) => !isEnoughForRound(available) && <NoQuestions page={currentPage} />}
    </Loaded>
  );
}

/** Asks for new sentences as it appears. */
function NoQuestions({ page }: { page: number }): ReactElement {
  const { t } = useTranslation();
  const { refetch } = useClassSentences();
  return (
    <Scroll onRefresh={refetch}>
      <EmptyState
        illustration="book"
        title={t('wordGame.noQuestions')}
        hint={t('wordGame.noQuestionsHint', { page })}
      />
    </Scroll>
  );
}

export function ReviewStart({ game }: { game: Game }): ReactElement {
  const words = useWordsToReview();

  useLayoutEffect(() => {
    if (words.data) game.startReview(words.data);
  }, [game, words.data]);

  return (
    <Loaded from={words}>
      {({ length }) => length === 0 && <NothingToReview onPlay={() => game.open('game')} />}
    </Loaded>
  );
}
