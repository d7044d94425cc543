import type { Answers, Question, StudyAssignment, Submission } from '../documents/study';
import type { Instant } from '../fields';
import { recordId } from '../ids';
import { isLate, markAnswers, scoreOf } from './marking';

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
    id: recordId(userId, assignment.id),
    assignmentId: assignment.id,
    userId,
    classId: assignment.classId,
    answers,
    draftedAt: now,
    state: 'in_progress',
    lockedAt: now,
    marks,
    scorePct: scoreOf(marks),
    late: isLate(assignment.dueOn, now, timeZone),
    submittedAt: null,
  };
}
