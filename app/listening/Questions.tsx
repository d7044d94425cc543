import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerOption, type OptionMark } from '@/components/AnswerOption';
import { Column, Text } from '@/components/ui';
import type { ListeningQuestion } from '@/domain/documents/practice';
import type { Answers } from '@/domain/documents/study';

type Props = {
  questions: ListeningQuestion[];
  answers: Answers;
  /** Without it the answers are final, and are shown marked. */
  onAnswer?: (questionId: string, option: string) => void;
};

export function Questions({ questions, answers, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();

  function markOf({ id, answer }: ListeningQuestion, option: string): OptionMark | undefined {
    const chosen = answers[id] === option;
    if (onAnswer) return chosen ? 'chosen' : undefined;
    if (option === answer) return 'correct';
    return chosen ? 'wrong' : undefined;
  }

  return (
    <Column gap="xl">
      {questions.map((question, position) => (
        <Column key={question.id} role="radiogroup" gap="sm">
          <Column gap="none">
            <Text variant="label" tone="muted">
              {t('common.questionOf', { number: position + 1, total: questions.length })}
            </Text>
            <Text role="heading" variant="subheading" accessibilityLanguage="en">
              {question.prompt}
            </Text>
          </Column>
          {question.options.map((option, index) => (
            <AnswerOption
              key={option}
              index={index}
              text={option}
              mark={markOf(question, option)}
              disabled={!onAnswer}
              onPress={() => onAnswer?.(question.id, option)}
            />
          ))}
        </Column>
      ))}
    </Column>
  );
}
