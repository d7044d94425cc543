import { type ReactElement, useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Column, Field, Text } from '@/components/ui';
import { LIMITS } from '@/domain/limits';
import { askToConfirm } from '@/hooks/useConfirmation';

import { type EditorForm, emptyQuestion, isEmptyQuestion } from './assignmentValues';
import { QuestionRow } from './QuestionRow';
import { QuestionSheet } from './QuestionSheet';

export function QuestionList({ form }: { form: EditorForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove, move } = useFieldArray({ control, name: 'questions' });
  const errors = useFormState({ control }).errors.questions;
  const listError = errors?.root?.message ?? errors?.message;
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function add(): void {
    append(emptyQuestion(), { shouldFocus: false });
    setOpenIndex(fields.length);
  }

  function close(index: number): void {
    setOpenIndex(null);
    if (isEmptyQuestion(form.getValues(`questions.${index}`))) remove(index);
  }

  async function askToRemove(index: number): Promise<void> {
    const question = t('assignmentEditor.confirmRemove', { returnObjects: true });
    if (await askToConfirm({ ...question, action: t('common.remove'), destructive: true }))
      remove(index);
  }

  return (
    <Field label={t('assignmentEditor.questions')} error={listError}>
      <Column>
        {fields.map(({ id }, index) => (
          <QuestionRow
            key={id}
            number={index + 1}
            question={form.getValues(`questions.${index}`)}
            invalid={errors?.[index] !== undefined}
            onEdit={() => setOpenIndex(index)}
            onMoveUp={() => move(index, index - 1)}
            onRemove={() => askToRemove(index)}
          />
        ))}
        {fields.length < LIMITS.questions ? (
          <Button
            variant="secondary"
            icon="add"
            label={t('assignmentEditor.addQuestion')}
            onPress={add}
          />
        ) : (
          <Text tone="muted" centered>
            {t('assignmentEditor.mostQuestions', { limit: LIMITS.questions })}
          </Text>
        )}
        {openIndex !== null && (
          <QuestionSheet form={form} index={openIndex} onClose={() => close(openIndex)} />
        )}
      </Column>
    </Field>
  );
}
