import type { ListeningItem } from '../documents/practice';
import type { Answers } from '../documents/study';
import { percentOf } from '../percent';

type ListeningGrade = { correctCount: number; accuracyPct: number };

export function gradeListening(
  { questions }: Pick<ListeningItem, 'questions'>,
  answers: Answers,
): ListeningGrade {
  const correctCount = questions.filter(({ id, answer }) => answers[id] === answer).length;
  return { correctCount, accuracyPct: percentOf(correctCount, questions.length) };
}

/** Leaves out answers whose question or option the teacher has since removed. */
export function answersStillValid(
  { questions }: Pick<ListeningItem, 'questions'>,
  answers: Answers,
): Answers {
  const valid = Object.entries(answers).filter(([questionId, answer]) =>
    questions.some(({ id, options }) => id === questionId && options.includes(answer)),
  );
  return Object.fromEntries(valid);
}
