import type { ActionOf } from '../actions';
import type { StudyAssignment, Submission } from '../documents/study';
import { recordId } from '../ids';

type Subject = { userId: string; assignment: Pick<StudyAssignment, 'id' | 'classId' | 'status'> };

/**
 * The latest draft stands until the answers are locked.
 * Null means that the assignment closed before the learner had any draft.
 */
export function submissionAfterDraft(
  submission: Submission | null,
  { answers, at }: ActionOf<'draft'>,
  { userId, assignment }: Subject,
): Submission | null {
  if (submission) {
    const stands = submission.lockedAt !== null || at < submission.draftedAt;
    return stands ? submission : { ...submission, answers, draftedAt: at };
  }
  if (assignment.status === 'closed') return null;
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
