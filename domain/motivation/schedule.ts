import { addDays, classDay, classInstant, daysBetween, WEEKDAY, weekdayOf } from '../classTime';
import type { Day, Instant } from '../fields';

const MOTIVATION_HOUR = 9;
export const MOTIVATION_CATCH_UP_DAYS = 6;

type SendDayProblem = 'notMotivationDay' | 'inThePast';

export function isMotivationDay(day: Day): boolean {
  const weekday = weekdayOf(day);
  return weekday === WEEKDAY.tuesday || weekday === WEEKDAY.thursday;
}

export function motivationAt(sendOn: Day, timeZone: string): Instant {
  return classInstant(sendOn, MOTIVATION_HOUR, timeZone);
}

/** Today is allowed after 09:00 too: the message then goes out with the job's next run. */
export function sendDayProblem(sendOn: Day, today: Day): SendDayProblem | null {
  if (!isMotivationDay(sendOn)) return 'notMotivationDay';
  return sendOn < today ? 'inThePast' : null;
}

/** The first Tuesday or Thursday from `day` on. */
export function nextMotivationDay(day: Day): Day {
  return isMotivationDay(day) ? day : nextMotivationDay(addDays(day, 1));
}

/** The first such day whose 09:00 is still to come, so that its message can still be changed. */
export function suggestedSendDay(now: Instant, timeZone: string): Day {
  const today = classDay(now, timeZone);
  return nextMotivationDay(now < motivationAt(today, timeZone) ? today : addDays(today, 1));
}

export function isMotivationDue(sendOn: Day, now: Instant, timeZone: string): boolean {
  const daysLate = daysBetween(sendOn, classDay(now, timeZone));
  return now >= motivationAt(sendOn, timeZone) && daysLate <= MOTIVATION_CATCH_UP_DAYS;
}
