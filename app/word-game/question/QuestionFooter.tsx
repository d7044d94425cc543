import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { gradeQuestion, type Round, type RoundQuestion } from '@/domain/word-game/round';

import type { Game } from '../round/game';
import type { Speech } from '../speech/useSpeech';
import { Feedback } from './Feedback';
import { FloatingCoins } from './FloatingCoins';
import { FriendCard } from './FriendCard';
import { Lifelines } from './Lifelines';

type Props = { game: Game; round: Round; question: RoundQuestion; speech: Speech };

/** The lifelines until the question is answered, and then its feedback. */
export const QuestionFooter = memo(function QuestionFooter({
  game,
  round,
  question,
  speech,
}: Props): ReactElement {
  const [resumedAnswered] = useState(question.picked !== null);
  const grade = gradeQuestion(question);
  return (
    <>
      <Column gap="sm" style={styles.footer}>
        {!grade && question.friend !== null && <FriendCard word={question.friend} />}
        {!grade && <Lifelines round={round} onAsk={(help) => game.askFor(help)} />}
        {grade && (
          <Feedback
            question={question}
            grade={grade}
            speech={speech}
            onNext={() => game.moveOn()}
          />
        )}
      </Column>
      {grade?.correct && !resumedAnswered && <FloatingCoins coins={grade.coins} />}
    </>
  );
});

const styles = StyleSheet.create({ footer: { paddingBottom: SPACE.sm } });
