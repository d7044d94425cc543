import type { Day } from '@/domain/fields';

// The calendar is drawn in the phone's zone, so a day goes in and comes out in that zone too.
export function noonOn(day: Day): Date {
  const utc = new Date(day);
  return new Date(utc.getUTCFullYear(), utc.getUTCMonth(), utc.getUTCDate(), 12);
}

export function dayOf(date: Date): Day {
  const utc = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return utc.toISOString().slice(0, 10);
}
