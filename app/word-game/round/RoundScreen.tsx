import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ScreenProps } from '@/app/navigation/stack';
import { CoinCounter } from '@/components/Coins';
import { Header, Screen } from '@/components/ui';
import { useClass } from '@/contexts/classes';
import { useSession } from '@/contexts/session';
import type { GameMode } from '@/domain/documents/wordGame';
import { currentQuestion } from '@/domain/word-game/round';
import { useShowError } from '@/hooks/useErrors';

import { Music } from '../music/Music';
import { Question } from '../question/Question';
import { useSpeech } from '../speech/useSpeech';
import { Game } from './game';
import { GameStart, ReviewStart } from './RoundStart';
import { Summary } from './Summary';

function useGame(mode: GameMode): Game {
  const session = useSession();
  const classId = useClass().id;
  const showError = useShowError();
  const [game] = useState(() => new Game(session, classId, showError));
  useLayoutEffect(() => game.open(mode), [game, mode]);
  return game;
}

/** One round follows another on this same screen, so the music plays on between them. */
export function RoundScreen({ route }: ScreenProps<'Round'>): ReactElement {
  const { t } = useTranslation();
  const game = useGame(route.params.mode);
  const speech = useSpeech();
  const { mode, round } = useStore(game.state);
  const question = round && currentQuestion(round);

  return (
    <Screen
      header={
        <Header title={t(`wordGame.modes.${mode ?? route.params.mode}`)} leave="close">
          <CoinCounter compact />
          <Music dipped={speech.text !== null} />
        </Header>
      }
    >
      {!round && mode === 'game' && <GameStart game={game} />}
      {!round && mode === 'review' && <ReviewStart game={game} />}
      {round && question && (
        <Question key={round.slot} game={game} round={round} question={question} speech={speech} />
      )}
      {round && !question && <Summary game={game} round={round} speech={speech} />}
    </Screen>
  );
}
