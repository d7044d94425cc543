import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Segments } from '@/components/ui';
import { scrolling } from '@/components/ui/scrolling';
import { SIZE, SPACE, type Tone } from '@/constants/theme';
import { useServices } from '@/contexts/services';
import { gradeQuestion, type Round, type RoundQuestion } from '@/domain/word-game/round';

import type { Game } from '../round/game';
import type { Speech } from '../speech/useSpeech';
import { Options } from './Options';
import { QuestionCard } from './QuestionCard';
import { QuestionFooter } from './QuestionFooter';
import { useIsShortScreen } from './useIsShortScreen';

type Props = { game: Game; round: Round; question: RoundQuestion; speech: Speech };

export function Question({ game, round, question, speech }: Props): ReactElement {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const isShortScreen = useIsShortScreen();
  const caption = t('common.questionOf', { number: round.slot + 1, total: round.questions.length });
  // A tap marks the options at once. All that moves the page follows in a deferred render.
  const laterRound = useDeferredValue(round);
  const laterQuestion = useDeferredValue(question);
  const isOpen = laterQuestion.picked === null;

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
      <Progress round={laterRound} caption={caption} />
      <ScrollView
        alwaysBounceVertical={false}
        style={scrolling.area}
        contentContainerStyle={styles.question}
      >
        <AskedSentence question={laterQuestion} caption={caption} />
        <Options question={question} onPick={pick} />
        {!isShortScreen && <View style={[styles.spareRoom, isOpen && styles.roomForFeedback]} />}
      </ScrollView>
      <QuestionFooter game={game} round={laterRound} question={laterQuestion} speech={speech} />
    </>
  );
}

const Progress = memo(function Progress({
  round,
  caption,
}: {
  round: Round;
  caption: string;
}): ReactElement {
  const tones = round.questions.map(gradeQuestion).map((grade, slot): Tone | null => {
    if (grade) return grade.correct ? 'right' : 'wrong';
    return slot === round.slot ? 'accent' : null;
  });
  return <Segments tones={tones} label={caption} />;
});

const AskedSentence = memo(function AskedSentence({
  question: { sentence, picked },
  caption,
}: {
  question: RoundQuestion;
  caption: string;
}): ReactElement {
  const answered = picked !== null;
  const needsRoom = useIsShortScreen() && answered;
  return (
    <QuestionCard
      sentence={sentence}
      word={answered ? sentence.answer : null}
      place={needsRoom ? null : { caption, page: sentence.page }}
    />
  );
});

const styles = StyleSheet.create({
  question: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  // Left to take all the height of a tall phone, the picture would be cropped at its sides.
  spareRoom: { flexGrow: 0.25 },
  // Kept free from the start, so that the options stay under the thumb when the feedback appears.
  roomForFeedback: { flexBasis: SIZE.tap + 2 * SPACE.md + SPACE.sm },
});
