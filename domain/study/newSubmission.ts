import type { StudyAssignment, Submission } from '../documents/study';
import { recordId } from '../ids';
import type { Draft } from './draft';

export function newSubmission(
  userId: string,
  assignment: Pick<StudyAssignment, 'id' | 'classId'>,
  { answers, at }: Draft,
): Submission {
  return {
    id: recordId(userId, assignment.id),
    assignmentId: assignment.id,
    userId,
    classId: assignment.classId,
    answers,
    draftedAt: at,
    state: 'in_progress',
    lockedAt: null,
    marks: [],
    scorePct: 0,
    late: false,
    submittedAt: null,
  };
}
