import { addDays, classDay, classInstant } from '../classTime';
import type { Day, Instant } from '../fields';

const REMINDER_HOUR = 18;

/** 18:00 in class time, on the day before the assignment is due. */
export function reminderAt(dueOn: Day, timeZone: string): Instant {
  return classInstant(addDays(dueOn, -1), REMINDER_HOUR, timeZone);
}

/** A missed 18:00 is caught up until the due day ends. */
export function isReminderDue(dueOn: Day, now: Instant, timeZone: string): boolean {
  return now >= reminderAt(dueOn, timeZone) && classDay(now, timeZone) <= dueOn;
}
