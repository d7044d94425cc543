import type { User } from '../documents/people';
import type { StudyAssignment, Submission } from '../documents/study';
import { scoreOf } from './marking';
import { type Work, workOn } from './work';

export type LearnerResult = { id: string; name: string; work: Work };

export type ClassResults = {
  learners: LearnerResult[];
  submitted: number;
  late: number;
  averagePct: number;
};

/** Counts only the learners who are in the class now. */
export function classResults(
  assignment: StudyAssignment,
  roster: User[],
  submissions: Submission[],
): ClassResults {
  const byLearner = new Map(submissions.map((submission) => [submission.userId, submission]));
  const submitted = roster
    .flatMap(({ id }) => byLearner.get(id) ?? [])
    .filter(({ state }) => state === 'submitted');
  return {
    learners: roster.map(({ id, displayName }) => ({
      id,
      name: displayName,
      work: workOn(assignment, byLearner.get(id) ?? null),
    })),
    submitted: submitted.length,
    late: submitted.filter(({ late }) => late).length,
    averagePct: scoreOf(submitted.flatMap(({ marks }) => marks)),
  };
}
