import type { ActionOf } from '../actions';
import { classDay } from '../classTime';
import type { User } from '../documents/people';
import type { PracticeResult } from '../documents/practice';
import { recordId } from '../ids';

export type PracticeAction = ActionOf<'dictation' | 'listening'>;

type Attempt = { learner: Pick<User, 'id' | 'classId'>; timeZone: string; accuracyPct: number };

export function practiceResultOf(
  action: PracticeAction,
  { learner, timeZone, accuracyPct }: Attempt,
): PracticeResult {
  return {
    id: recordId(learner.id, action.id),
    userId: learner.id,
    classId: learner.classId,
    kind: action.kind,
    itemId: action.itemId,
    accuracyPct,
    typed: action.kind === 'dictation' ? action.typed : null,
    day: classDay(action.at, timeZone),
    at: action.at,
  };
}
