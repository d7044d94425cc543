import { useTranslation } from 'react-i18next';

import { useClasses } from '@/contexts/classes';
import { classDay, dateFormat, daysBetween } from '@/domain/classTime';
import type { Day, Instant } from '@/domain/fields';

/** Dates in class time, as people say them. */
export type Dates = {
  today: Day;
  dayOf: (at: Instant) => Day;
  /** 8 Jan */
  short: (day: Day) => string;
  /** Fri 8 Jan */
  withWeekday: (day: Day) => string;
  /** Friday */
  weekday: (day: Day) => string;
  /** today, yesterday, tomorrow, or 8 Jan */
  relative: (day: Day) => string;
  /** 18:05 */
  time: (at: Instant) => string;
};

export function useDates(): Dates {
  const { t, i18n } = useTranslation();
  const { today, timeZone } = useClasses();
  const locale = i18n.language === 'tr' ? 'tr-TR' : 'en-GB';

  function format(day: Day, options: Intl.DateTimeFormatOptions): string {
    return dateFormat(locale, { ...options, timeZone: 'UTC' }).format(Date.parse(day));
  }

  function short(day: Day): string {
    return format(day, { day: 'numeric', month: 'short' });
  }

  function relative(day: Day): string {
    const days = daysBetween(today, day);
    if (days === 0) return t('common.dates.today');
    if (days === -1) return t('common.dates.yesterday');
    return days === 1 ? t('common.dates.tomorrow') : short(day);
  }

  return {
    today,
    short,
    relative,
    dayOf: (at) => classDay(at, timeZone),
    withWeekday: (day) => format(day, { weekday: 'short', day: 'numeric', month: 'short' }),
    weekday: (day) => format(day, { weekday: 'long' }),
    time: (at) => dateFormat(locale, { hour: '2-digit', minute: '2-digit', timeZone }).format(at),
  };
}
