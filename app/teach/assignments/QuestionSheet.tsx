import { type ReactElement, useEffect, useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAudio, FormChips, FormText } from '@/components/form';
import { Button, Column, FieldError, Sheet } from '@/components/ui';
import { promptSchema } from '@/domain/documents/study';
import { FEWEST_OPTIONS, OPTION_LETTERS } from '@/domain/choices';
import { useMicrophoneOn } from '@/hooks/useMicrophoneOn';
import { scrollToFirstFault } from '@/hooks/useRefusedForms';
import { showToast } from '@/hooks/useToast';

import { type EditorForm, faultsIn } from './assignmentValues';

// A keyboard set to Turkish would "correct" English words, and wrong options are wrong on purpose.
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

type FieldsProps = { form: EditorForm; index: number };

/** Edits one question of the form in place, so closing it loses nothing. */
export function QuestionSheet({
  form,
  index,
  onClose,
}: FieldsProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, trigger } = form;
  const name = `questions.${index}` as const;
  const question = useWatch({ control, name });
  const { isSubmitted } = useFormState({ control });
  const recording = useMicrophoneOn();
  const justOpened = useRef(true);

  // A fault can span several fields, and the form itself checks again only the one that changed.
  // A whole check redraws every question, which is too slow for each keystroke.
  const faults = JSON.stringify(
    faultsIn({ status: form.getValues('status'), questions: [question] }),
  );
  useEffect(() => {
    if (isSubmitted) void trigger('questions');
  }, [faults, isSubmitted, trigger]);

  function scrollToFault(): void {
    if (justOpened.current && form.getFieldState(name).invalid) scrollToFirstFault();
    justOpened.current = false;
  }

  function close(): void {
    if (recording) showToast(t('assignmentEditor.stopRecording'), 'wrong');
    else onClose();
  }

  return (
    <Sheet visible title={t('assignmentEditor.question', { number: index + 1 })} onClose={close}>
      <Column onLayout={scrollToFault}>
        <FormText
          control={control}
          name={`${name}.prompt`}
          label={t('assignmentEditor.prompt')}
          placeholder={t('assignmentEditor.promptExample')}
          autoCorrect={false}
          multiline
        />
        <FormChips
          control={control}
          name={`${name}.kind`}
          label={t('assignmentEditor.kind')}
          choices={promptSchema.shape.kind.options.map((value) => ({
            value,
            label: t(`assignmentEditor.kinds.${value}`),
          }))}
        />
        {question.kind === 'choice' ? (
          <OptionFields form={form} index={index} />
        ) : (
          <FormText
            control={control}
            name={`${name}.answer`}
            label={t('assignments.correctAnswer')}
            hint={t('assignments.typedHint')}
            {...AS_TYPED}
          />
        )}
        <FormAudio
          control={control}
          name={`${name}.audioTrUrl`}
          label={t('assignmentEditor.audioTr')}
        />
        <FormAudio
          control={control}
          name={`${name}.audioEnUrl`}
          label={t('assignmentEditor.audioEn')}
          hint={t('assignmentEditor.audioHint')}
        />
        <Button label={t('assignmentEditor.done')} onPress={close} />
      </Column>
    </Sheet>
  );
}

function OptionFields({ form: { control }, index }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const { options, answer } = useFormState({ control }).errors.questions?.[index] ?? {};
  const error = options?.root?.message ?? options?.message ?? answer?.message;
  return (
    <>
      {OPTION_LETTERS.map((letter, place) => (
        <FormText
          key={letter}
          control={control}
          name={`questions.${index}.options.${place}`}
          label={t('assignmentEditor.option', { letter })}
          placeholder={place < FEWEST_OPTIONS ? undefined : t('assignmentEditor.optional')}
          {...AS_TYPED}
        />
      ))}
      <FormChips
        control={control}
        name={`questions.${index}.correctLetter`}
        label={t('assignmentEditor.correctOption')}
        choices={OPTION_LETTERS.map((letter) => ({ value: letter, label: letter }))}
      />
      {error ? <FieldError text={error} /> : null}
    </>
  );
}
