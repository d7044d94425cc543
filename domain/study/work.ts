import type { Answers, StudyAssignment, Submission } from '../documents/study';
import { answersTo, countAnswered, type Draft, isAheadOf } from './draft';

/** `missed` is an assignment that closed before the server had a draft from the learner. */
export type Stage = 'notStarted' | 'draft' | 'locked' | 'submitted' | 'missed';

/** Where one learner stands with one assignment. */
export type Work = {
  id: string;
  assignment: StudyAssignment;
  submission: Submission | null;
  answers: Answers;
  stage: Stage;
};

function stageOf(
  assignment: StudyAssignment,
  submission: Submission | null,
  answers: Answers,
): Stage {
  if (submission?.state === 'submitted') return 'submitted';
  if (submission) return submission.lockedAt === null ? 'draft' : 'locked';
  if (assignment.status === 'closed') return 'missed';
  return countAnswered(answers) > 0 ? 'draft' : 'notStarted';
}

export function workOn(
  assignment: StudyAssignment,
  submission: Submission | null,
  onPhone: Draft | null = null,
): Work {
  const latest = onPhone && isAheadOf(onPhone, submission) ? onPhone : submission;
  const answers = answersTo(assignment.prompts, latest?.answers ?? {});
  const stage = stageOf(assignment, submission, answers);
  return { id: assignment.id, assignment, submission, answers, stage };
}

export function isOpenAndUnsubmitted({ assignment, stage }: Work): boolean {
  return assignment.status === 'published' && stage !== 'submitted';
}
