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
import { type Speech, useSpeech } from '../speech/useSpeech';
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
  const mode = useStore(game.state, (state) => state.mode);

  return (
    <Screen
      header={
        <Header title={t(`wordGame.modes.${mode ?? route.params.mode}`)} leave="close">
          <CoinCounter compact />
          <Music dipped={speech.text !== null} />
        </Header>
      }
    >
      <RoundStep game={game} speech={speech} />
    </Screen>
  );
}

/** Apart from the header, which an answer has no need to draw again. */
function RoundStep({ game, speech }: { game: Game; speech: Speech }): ReactElement | null {
  const { mode, round } = useStore(game.state);
  if (!mode) return null;
  if (!round) return mode === 'game' ? <GameStart game={game} /> : <ReviewStart game={game} />;

  const question = currentQuestion(round);
  if (!question) return <Summary game={game} round={round} speech={speech} />;
  return (
    <Question key={round.slot} game={game} round={round} question={question} speech={speech} />
  );
}
