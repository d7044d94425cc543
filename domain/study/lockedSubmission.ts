import type { Answers, Question, StudyAssignment, Submission } from '../documents/study';
import type { Instant } from '../fields';
import { isLate, markAnswers, scoreOf } from './marking';
import { newSubmission } from './newSubmission';

type Lock = {
  userId: string;
  assignment: Pick<StudyAssignment, 'id' | 'classId' | 'dueOn'>;
  questions: Question[];
  answers: Answers;
  now: Instant;
  timeZone: string;
};

/** Marked and past changing, but not submitted until the learner confirms it. */
export function lockedSubmission({
  userId,
  assignment,
  questions,
  answers,
  now,
  timeZone,
}: Lock): Submission {
  const marks = markAnswers(questions, answers);
  return {
    ...newSubmission(userId, assignment, { answers, at: now }),
    lockedAt: now,
    marks,
    scorePct: scoreOf(marks),
    late: isLate(assignment.dueOn, now, timeZone),
  };
}
