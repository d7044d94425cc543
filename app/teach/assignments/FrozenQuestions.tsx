import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerAudio } from '@/app/assignments/AnswerAudio';
import { CorrectAnswer } from '@/app/assignments/MarkedAnswers';
import { Card, Notice, SectionTitle, Text } from '@/components/ui';
import type { Question } from '@/domain/documents/study';
import { useClipPlayer } from '@/hooks/useClipPlayer';

export function FrozenQuestions({ questions }: { questions: Question[] }): ReactElement {
  const { t } = useTranslation();
  const player = useClipPlayer();
  return (
    <>
      <SectionTitle title={t('assignmentEditor.questions')} />
      <Notice tone="muted" icon="lock-closed" title={t('errors.refused.questionsFrozen')} />
      {questions.map((question, index) => (
        <Card key={question.id} gap="sm">
          <Text variant="strong">
            {index + 1}. {question.prompt}
          </Text>
          {question.kind === 'choice' && <Text tone="muted">{question.options.join(' · ')}</Text>}
          <CorrectAnswer answer={question.answer} />
          <AnswerAudio player={player} clips={question} number={index + 1} />
        </Card>
      ))}
    </>
  );
}
