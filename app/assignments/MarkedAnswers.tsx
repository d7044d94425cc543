import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Row, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { Mark, StudyAssignment, Submission } from '@/domain/documents/study';
import { isBlank } from '@/domain/study/draft';

export type MarkedWork = { assignment: StudyAssignment; submission: Submission };

type Props = MarkedWork & {
  /** Names the learner's answer. */
  givenLabel: string;
  /** Shown under each answer. */
  renderKey?: (mark: Mark, number: number) => ReactNode;
};

/** A card for each question of a locked submission. */
export function MarkedAnswers({ assignment, submission, givenLabel, renderKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { marks, answers } = submission;
  return marks.map((mark, index) => {
    const given = answers[mark.questionId] ?? '';
    return (
      <Card key={mark.questionId} gap="sm">
        <Row spread>
          <Text variant="caption" tone="muted">
            {t('common.questionOf', { number: index + 1, total: marks.length })}
          </Text>
          <Verdict correct={mark.correct} />
        </Row>
        <Column gap="xs">
          <Text variant="subheading">
            {assignment.prompts.find(({ id }) => id === mark.questionId)?.prompt}
          </Text>
          <AnswerLine
            label={givenLabel}
            answer={isBlank(given) ? t('assignments.leftBlank') : given}
            tone={mark.correct ? 'text' : 'wrong'}
          />
        </Column>
        {renderKey?.(mark, index + 1)}
      </Card>
    );
  });
}

export function CorrectAnswer({ answer }: { answer: string }): ReactElement {
  const { t } = useTranslation();
  return <AnswerLine label={t('assignments.correctAnswer')} answer={answer} tone="right" />;
}

function AnswerLine({
  label,
  answer,
  tone,
}: {
  label: string;
  answer: string;
  tone: Tone;
}): ReactElement {
  return (
    <Text tone="muted">
      {label}:{' '}
      <Text variant="strong" tone={tone}>
        {answer}
      </Text>
    </Text>
  );
}

function Verdict({ correct }: { correct: boolean }): ReactElement {
  const { t } = useTranslation();
  if (correct) return <Badge tone="right" icon="checkmark-circle" label={t('common.correct')} />;
  return <Badge tone="wrong" icon="close-circle" label={t('common.wrong')} />;
}
