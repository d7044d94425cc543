import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/services/types';

// While a year is being typed it passes through 0002, 0020 and 0202, which must not be picked.
const EARLIEST_DAY = '2000-01-01';

const style = {
  colorScheme: 'light dark',
  font: '16px system-ui',
  padding: 14,
  border: '1px solid GrayText',
  borderRadius: 12,
};

export function PreviewDatePicker({
  label,
  value,
  earliest = EARLIEST_DAY,
  onPick,
  onCancel,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      autoFocus
      aria-label={label}
      defaultValue={value}
      min={earliest}
      required
      style={style}
      onChange={({ target }) => target.validity.valid && onPick(target.value)}
      onKeyDown={({ key }) => {
        if (key === 'Enter') onPick(value);
        if (key === 'Escape') onCancel();
      }}
    />
  );
}
