import { addDays, classDay, classInstant, DAY_MS, DEFAULT_TIME_ZONE } from '@/domain/classTime';
import type { Day, Instant } from '@/domain/fields';

import type { SampleLearner } from './content/people';

export function dayFromToday(days: number, now: Instant): Day {
  return addDays(classDay(now, DEFAULT_TIME_ZONE), days);
}

export function noonOn(day: Day): Instant {
  return classInstant(day, 12, DEFAULT_TIME_ZONE);
}

/** Each learner has their own time late in the day or, today, late in what has passed of it. */
export function studyTime({ seat }: SampleLearner, day: Day, now: Instant): Instant {
  const midnight = classInstant(day, 0, DEFAULT_TIME_ZONE);
  const share = 0.9 - seat / 100;
  return midnight + Math.round(Math.min(DAY_MS, now - midnight) * share);
}
