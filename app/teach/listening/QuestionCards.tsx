import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddButton, FormChips, FormText, WRAPPING_LINE } from '@/components/form';
import { Card, IconButton, SectionTitle } from '@/components/ui';
import { LIMITS } from '@/domain/limits';
import { FEWEST_OPTIONS, OPTION_LETTERS } from '@/domain/choices';
import { askToConfirm } from '@/hooks/useConfirmation';

import { blankQuestion, type ListeningForm } from './useListeningForm';

const LETTER_CHOICES = OPTION_LETTERS.map((letter) => ({ value: letter, label: letter }));

type Props = Pick<ListeningForm, 'control'>;

export function QuestionCards({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'questions' });

  async function askToRemove(index: number): Promise<void> {
    const question = t('listening.editor.removeQuestion', { returnObjects: true });
    if (await askToConfirm({ ...question, action: t('common.remove'), destructive: true }))
      remove(index);
  }

  return (
    <>
      {fields.map(({ id }, index) => {
        const title = t('common.questionOf', { number: index + 1, total: fields.length });
        const removeButton = (
          <IconButton
            variant="quiet"
            icon="trash-outline"
            label={`${t('common.remove')}: ${title}`}
            onPress={() => askToRemove(index)}
          />
        );
        return (
          <Card key={id}>
            <SectionTitle title={title} trailing={fields.length > 1 && removeButton} />
            <QuestionInputs control={control} index={index} />
          </Card>
        );
      })}
      <AddButton
        label={t('listening.editor.addQuestion')}
        count={fields.length}
        limit={LIMITS.questions}
        onPress={() => append(blankQuestion())}
      />
    </>
  );
}

function QuestionInputs({ control, index }: Props & { index: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        control={control}
        name={`questions.${index}.prompt`}
        label={t('listening.editor.prompt')}
        autoCorrect={false}
        {...WRAPPING_LINE}
      />
      {OPTION_LETTERS.map((letter, box) => (
        <FormText
          key={letter}
          control={control}
          name={`questions.${index}.options.${box}`}
          label={t('listening.editor.option', { letter })}
          placeholder={box < FEWEST_OPTIONS ? undefined : t('listening.editor.optional')}
          autoCorrect={false}
        />
      ))}
      <FormChips
        control={control}
        name={`questions.${index}.answerLetter`}
        label={t('listening.editor.answer')}
        choices={LETTER_CHOICES}
      />
    </>
  );
}
