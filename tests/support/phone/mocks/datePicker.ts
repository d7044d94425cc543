import { act, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { Day } from '@/domain/fields';
import { noonOn } from '@/services/phone/calendarDay';

type Calendar = { minimumDate?: Date; onValueChange: (event: object, date: Date) => void };

let openCalendar: Calendar | null = null;

function open(calendar: Calendar) {
  openCalendar = calendar;
}

function dismiss() {
  openCalendar = null;
}

export const DateTimePickerAndroid = { open, dismiss };

export default function DateTimePicker(calendar: Calendar) {
  useEffect(() => {
    open(calendar);
    return dismiss;
  });
  return null;
}

/** Taps a day in the calendar that is open. */
export async function pickDay(day: Day) {
  await waitFor(() => expect(openCalendar).not.toBeNull());
  const date = noonOn(day);
  if (date < (openCalendar?.minimumDate ?? date)) throw new Error(`${day} cannot be picked.`);
  const event = { nativeEvent: { timestamp: date.getTime() } };
  await act(async () => openCalendar?.onValueChange(event, date));
}
