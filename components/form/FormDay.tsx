import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useServices } from '@/contexts/services';
import type { Day } from '@/domain/fields';
import { useDates } from '@/hooks/useDates';

import { Button, Field } from '../ui';
import type { FormFieldProps } from './fieldProps';

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  earliest?: Day;
  onPick?: (day: Day) => void;
};

export function FormDay<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  earliest,
  onPick,
}: Props<Values, Output>): ReactElement {
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const shown = useDates().withWeekday(field.value);

  function toggle(): void {
    Keyboard.dismiss();
    setOpen(!open);
  }

  function pick(day: Day): void {
    setOpen(false);
    field.onChange(day);
    onPick?.(day);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={shown}
        spokenLabel={`${label}: ${shown}`}
        onPress={toggle}
      />
      {open && (
        <DatePicker
          label={label}
          value={field.value}
          earliest={earliest}
          onPick={pick}
          onCancel={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
