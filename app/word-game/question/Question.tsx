import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Column, Segments } from '@/components/ui';
import { scrolling } from '@/components/ui/scrolling';
import { SIZE, SPACE, type Tone } from '@/constants/theme';
import { useServices } from '@/contexts/services';
import { gradeQuestion, type Round, type RoundQuestion } from '@/domain/word-game/round';

import type { Game } from '../round/game';
import type { Speech } from '../speech/useSpeech';
import { Feedback } from './Feedback';
import { FloatingCoins } from './FloatingCoins';
import { FriendCard } from './FriendCard';
import { Lifelines } from './Lifelines';
import { Options } from './Options';
import { QuestionCard } from './QuestionCard';
import { useIsShortScreen } from './useIsShortScreen';

type Props = { game: Game; round: Round; question: RoundQuestion; speech: Speech };

function progressTones(round: Round): (Tone | null)[] {
  return round.questions.map(gradeQuestion).map((grade, slot) => {
    if (grade) return grade.correct ? 'right' : 'wrong';
    return slot === round.slot ? 'accent' : null;
  });
}

export function Question({ game, round, question, speech }: Props): ReactElement {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const isShortScreen = useIsShortScreen();
  const [resumedAnswered] = useState(question.picked !== null);
  const { sentence, friend } = question;
  const grade = gradeQuestion(question);
  const caption = t('common.questionOf', { number: round.slot + 1, total: round.questions.length });

  async function pick(word: string): Promise<void> {
    const earned = await game.pick(word);
    if (!earned) return;
    const haptic = earned.correct
      ? NotificationFeedbackType.Success
      : NotificationFeedbackType.Error;
    notificationAsync(haptic).catch(reportError);
  }

  return (
    <>
      <Segments tones={progressTones(round)} label={caption} />
      <ScrollView
        alwaysBounceVertical={false}
        style={scrolling.area}
        contentContainerStyle={styles.question}
      >
        <QuestionCard
          sentence={sentence}
          word={grade && sentence.answer}
          place={grade && isShortScreen ? null : { caption, page: sentence.page }}
        />
        <Options question={question} onPick={pick} />
        {!isShortScreen && <View style={[styles.spareRoom, !grade && styles.roomForFeedback]} />}
      </ScrollView>
      <Column gap="sm" style={styles.footer}>
        {!grade && friend !== null && <FriendCard word={friend} />}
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
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  // Left to take all the height of a tall phone, the picture would be cropped at its sides.
  spareRoom: { flexGrow: 0.5 },
  // Kept free from the start, so that the options stay under the thumb when the feedback appears.
  roomForFeedback: { flexBasis: SIZE.tap + 2 * SPACE.md + SPACE.sm },
  footer: { paddingBottom: SPACE.sm },
});
