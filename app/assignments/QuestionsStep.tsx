import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Header, IconButton, Notice, Row, Screen, Scroll, Segments } from '@/components/ui';
import { SIZE, type Tone } from '@/constants/theme';
import type { Prompt } from '@/domain/documents/study';
import { countAnswered, isBlank } from '@/domain/study/draft';
import type { Work } from '@/domain/study/work';
import { askToConfirm } from '@/hooks/useConfirmation';
import { useDates } from '@/hooks/useDates';

import { QuestionCard } from './QuestionCard';
import { useAnswering } from './useAnswering';

export function QuestionsStep({ work }: { work: Work }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { title, prompts, dueOn } = work.assignment;
  const { answers, setAnswer, sendDraft, lock } = useAnswering(work);

  const last = prompts.length - 1;
  const firstBlank = prompts.findIndex(({ id }) => isBlank(answers[id]));
  const [reached, setReached] = useState(firstBlank === -1 ? last : firstBlank);
  // The teacher may remove questions while the learner is on them.
  const index = Math.min(reached, last);
  const prompt = prompts[index];
  const answered = countAnswered(answers);
  const position = t('common.questionOf', { number: index + 1, total: prompts.length });

  function moveTo(next: number): void {
    sendDraft();
    setReached(next);
  }

  // Submit stands where Next was, and a lock cannot be undone, so it always asks.
  async function submit(): Promise<void> {
    Keyboard.dismiss();
    const blanks = prompts.length - answered;
    const question = blanks > 0 ? 'blanks' : 'ready';
    const confirmed = await askToConfirm({
      title: t(`assignments.${question}.title`, { count: blanks }),
      body: t(`assignments.${question}.body`),
      action: t(`assignments.${question}.action`),
      destructive: blanks > 0,
    });
    if (confirmed) lock.run();
    else if (blanks > 0) moveTo(firstBlank);
  }

  function toneOf({ id }: Prompt): Tone | null {
    if (id === prompt?.id) return 'accent';
    return isBlank(answers[id]) ? null : 'muted';
  }

  return (
    <Screen
      header={
        <Header
          title={position}
          subtitle={t('assignments.due', { day: dates.withWeekday(dueOn) })}
          leave="close"
        />
      }
      footer={
        <Row>
          <IconButton
            icon="arrow-back"
            size={SIZE.button}
            label={t('assignments.previous')}
            disabled={index === 0 || lock.busy}
            onPress={() => moveTo(index - 1)}
          />
          {index < last ? (
            <Button fill label={t('common.next')} onPress={() => moveTo(index + 1)} />
          ) : (
            <Button fill label={t('assignments.submit')} busy={lock.busy} onPress={submit} />
          )}
        </Row>
      }
    >
      <Segments
        tones={prompts.map(toneOf)}
        label={t('assignments.answered', { answered, total: prompts.length })}
      />
      <Scroll key={prompt?.id}>
        {prompt && (
          <QuestionCard
            prompt={prompt}
            title={title}
            position={position}
            answer={answers[prompt.id] ?? ''}
            disabled={lock.busy}
            onAnswer={(answer) => setAnswer(prompt.id, answer)}
          />
        )}
        {index === last && (
          <Notice
            tone="muted"
            icon="lock-closed-outline"
            title={t('assignments.lastQuestion')}
            body={t(dueOn < dates.today ? 'assignments.submitLateHint' : 'assignments.submitHint')}
          />
        )}
        {answered > 0 && (
          <Button
            variant="quiet"
            label={t('assignments.saveAndLeave')}
            onPress={navigation.goBack}
          />
        )}
      </Scroll>
    </Screen>
  );
}
