import { daysBetween } from '../classTime';
import type { StudyAssignment } from '../documents/study';

export function latestDueFirst(first: StudyAssignment, second: StudyAssignment): number {
  return daysBetween(first.dueOn, second.dueOn);
}
