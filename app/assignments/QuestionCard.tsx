import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AnswerOption } from '@/components/AnswerOption';
import { WRAPPING_LINE } from '@/components/form';
import { NO_SPELLING_HELP } from '@/components/noSpellingHelp';
import { Card, Column, Field, Input, Text } from '@/components/ui';
import { SIZE } from '@/constants/theme';
import type { Prompt } from '@/domain/documents/study';
import { LIMITS } from '@/domain/limits';
import { useAnnouncement } from '@/hooks/useAnnouncement';

// A longer question in the large type would push its options off a small screen.
const LONGEST_IN_LARGE_TYPE = 80;

type AnswerProps = {
  prompt: Prompt;
  answer: string;
  disabled: boolean;
  onAnswer: (answer: string) => void;
};

export function QuestionCard({
  title,
  position,
  ...answering
}: AnswerProps & { title: string; position: string }): ReactElement {
  const { prompt, kind } = answering.prompt;

  useAnnouncement(`${position}. ${prompt}`);

  return (
    <>
      <Card gap="sm">
        <Text variant="caption" tone="muted">
          {title}
        </Text>
        <Text variant={prompt.length > LONGEST_IN_LARGE_TYPE ? 'subheading' : 'title'}>
          {prompt}
        </Text>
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
  const limit = LIMITS.sentenceCharacters;
  const hint =
    answer.length < limit ? t('assignments.typedHint') : t('errors.field.tooLong', { limit });
  return (
    <Field label={label} hint={hint}>
      <Input
        label={label}
        value={answer}
        onChangeText={onAnswer}
        readOnly={disabled}
        maxLength={limit}
        style={styles.typed}
        {...WRAPPING_LINE}
        {...NO_SPELLING_HELP}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ typed: { minHeight: SIZE.button } });
