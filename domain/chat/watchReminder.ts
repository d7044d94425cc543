import { dueState } from '../currentAssignment';
import type { User } from '../documents/people';
import type { VideoAssignment } from '../documents/videos';
import type { Day } from '../fields';

/** Not before the assignment shows, nor when it was due before the learner joined the class. */
export function isExpectedToWatch(
  { joinedOn }: Pick<User, 'joinedOn'>,
  { assignedOn, dueOn }: Pick<VideoAssignment, 'assignedOn' | 'dueOn'>,
  today: Day,
): boolean {
  return assignedOn <= today && dueState(dueOn, { today, joinedOn }) !== 'beforeJoining';
}
