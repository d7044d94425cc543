import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { useSavingForm } from '@/hooks/useSavingForm';

import { Field, Input } from '../ui';
import type { FormFieldProps } from './fieldProps';

/** For one sentence: it wraps, and Return ends it. */
export const WRAPPING_LINE: TextInputProps = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  returnKeyType: 'done',
};

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...input
}: FormFieldProps<Values, Output> & TextInputProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const locked = useSavingForm();
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={ref}
        label={label}
        value={value}
        invalid={fieldState.invalid}
        readOnly={locked}
        // iOS lifts a multiline box above the keyboard only if the box does not scroll itself.
        scrollEnabled={false}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
    </Field>
  );
}
