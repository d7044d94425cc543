import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerOption } from '@/components/AnswerOption';
import { NO_SPELLING_HELP } from '@/components/noSpellingHelp';
import { Card, Column, Field, Input, Text } from '@/components/ui';
import type { Prompt } from '@/domain/documents/study';
import { LIMITS } from '@/domain/limits';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type AnswerProps = {
  prompt: Prompt;
  answer: string;
  disabled: boolean;
  onAnswer: (answer: string) => void;
};

export function QuestionCard({
  position,
  ...answering
}: AnswerProps & { position: string }): ReactElement {
  const { prompt, kind } = answering.prompt;

  useAnnouncement(`${position}. ${prompt}`);

  return (
    <>
      <Card gap="sm">
        <Text variant="caption" tone="muted">
          {position}
        </Text>
        <Text variant="title">{prompt}</Text>
      </Card>
      {kind === 'choice' ? <Options {...answering} /> : <TypedAnswer {...answering} />}
    </>
  );
}

function Options({ prompt, answer, disabled, onAnswer }: AnswerProps): ReactElement {
  return (
    <Column gap="sm" role="radiogroup">
      {prompt.options.map((option, index) => (
        <AnswerOption
          key={option}
          index={index}
          text={option}
          mark={option === answer ? 'chosen' : undefined}
          disabled={disabled}
          onPress={() => onAnswer(option)}
        />
      ))}
    </Column>
  );
}

function TypedAnswer({ answer, disabled, onAnswer }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const label = t('assignments.yourAnswer');
  return (
    <Field label={label} hint={t('assignments.typedHint')}>
      <Input
        label={label}
        value={answer}
        onChangeText={onAnswer}
        readOnly={disabled}
        maxLength={LIMITS.sentenceCharacters}
        {...NO_SPELLING_HELP}
      />
    </Field>
  );
}
