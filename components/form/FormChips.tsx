import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type Level, LEVELS } from '@/domain/fields';

import { Chips, type Choice, Field } from '../ui';
import type { FormFieldProps } from './fieldProps';

export const LEVEL_CHOICES: Choice<Level>[] = LEVELS.map((level) => ({
  value: level,
  label: level,
}));

export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  choices,
  wrap,
}: FormFieldProps<Values, Output> & {
  choices: readonly Choice<string>[];
  wrap?: boolean;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Chips choices={choices} wrap={wrap} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
