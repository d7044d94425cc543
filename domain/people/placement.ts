import type { User } from '../documents/people';
import type { Day } from '../fields';

type Placement = Pick<User, 'classId' | 'pastClassIds' | 'joinedOn' | 'dismissed'>;

/** What changes when a learner joins a class or, given null, goes back to waiting. */
export function placement(
  learner: Pick<User, 'classId' | 'pastClassIds'>,
  joining: { classId: string; today: Day } | null,
): Placement {
  const classId = joining?.classId ?? null;
  const attended = new Set(learner.pastClassIds);
  if (learner.classId) attended.add(learner.classId);
  return {
    classId,
    pastClassIds: [...attended].filter((id) => id !== classId),
    joinedOn: joining?.today ?? null,
    dismissed: false,
  };
}
