import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../types';
import { dayOf, noonOn } from './calendarDay';

/** Opened by hand: the library's component resets the dialog whenever a callback changes. */
function CalendarDialog({ value, earliest, onPick, onCancel }: DatePickerProps): null {
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: noonOn(value),
      minimumDate: earliest ? noonOn(earliest) : undefined,
      onValueChange: (_event, date) => pick(dayOf(date)),
      onDismiss: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, earliest]);

  return null;
}

function InlineCalendar({ label, value, earliest, onPick }: DatePickerProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="inline"
      locale={i18n.language}
      value={noonOn(value)}
      minimumDate={earliest ? noonOn(earliest) : undefined}
      onValueChange={(_event, date) => onPick(dayOf(date))}
    />
  );
}

export function PhoneDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <CalendarDialog {...props} /> : <InlineCalendar {...props} />;
}
