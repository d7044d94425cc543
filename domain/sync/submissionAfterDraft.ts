import type { ActionOf } from '../actions';
import type { StudyAssignment, Submission } from '../documents/study';
import { newSubmission } from '../study/newSubmission';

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
  return newSubmission(userId, assignment, { answers, at });
}
