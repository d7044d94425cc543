import type { Day, Instant } from './fields';

export const DEFAULT_TIME_ZONE = 'Europe/Istanbul';
export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;
export const WEEKDAY = { monday: 1, tuesday: 2, thursday: 4, friday: 5 } as const;

// Building a formatter takes milliseconds on Hermes; using one does not.
const formats = new Map<string, Intl.DateTimeFormat>();

export function dateFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  const format = formats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formats.set(key, format);
  return format;
}

function clockFor(timeZone: string): Intl.DateTimeFormat {
  return dateFormat('en-GB', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
}

/** Reads `format`, because `formatToParts` is unreliable on iOS. */
export function classDay(at: Instant, timeZone: string): Day {
  const [date, month, year] = clockFor(timeZone).format(at).match(/\d+/g) ?? [];
  return `${year}-${month}-${date}`;
}

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

export function mondayOf(day: Day): Day {
  return addDays(day, -((weekdayOf(day) + 6) % 7));
}

function startOfClassDay(day: Day, timeZone: string): Instant {
  const earliestZone = 14 * HOUR_MS;
  const smallestZoneStep = HOUR_MS / 4;
  let at = Date.parse(day) - earliestZone;
  while (classDay(at, timeZone) < day) at += smallestZoneStep;
  return at;
}

/** A daytime hour in class time. It counts back from midnight, as clocks change before dawn. */
export function classInstant(day: Day, hour: number, timeZone: string): Instant {
  return startOfClassDay(addDays(day, 1), timeZone) - (24 - hour) * HOUR_MS;
}
