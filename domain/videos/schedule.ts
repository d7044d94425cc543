import type { z } from 'zod/v3';

import { addDays, WEEKDAY, weekdayOf } from '../classTime';
import { videoAssignmentSchema } from '../documents/videos';
import type { Day } from '../fields';

const USUAL_DAYS_TO_WATCH = 3;

/** What the teacher decides when she assigns a lesson. */
export const scheduleSchema = videoAssignmentSchema
  .pick({ assignedOn: true, dueOn: true, isFriday: true })
  .refine(({ assignedOn, dueOn }) => assignedOn <= dueOn, {
    path: ['dueOn'],
    params: { problem: 'dueTooEarly' },
  });
export type Schedule = z.infer<typeof scheduleSchema>;

export function usualSchedule(assignedOn: Day): Schedule {
  return {
    assignedOn,
    dueOn: addDays(assignedOn, USUAL_DAYS_TO_WATCH),
    isFriday: weekdayOf(assignedOn) === WEEKDAY.friday,
  };
}
