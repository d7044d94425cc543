import type { ListeningItem } from '../documents/practice';
import type { Answers } from '../documents/study';
import { percentOf } from '../percent';

export type ListeningGrade = {
  marks: { questionId: string; correct: boolean }[];
  correctCount: number;
  accuracyPct: number;
};

export function gradeListening(
  { questions }: Pick<ListeningItem, 'questions'>,
  answers: Answers,
): ListeningGrade {
  const marks = questions.map(({ id, answer }) => ({
    questionId: id,
    correct: answers[id] === answer,
  }));
  const correctCount = marks.filter(({ correct }) => correct).length;
  return { marks, correctCount, accuracyPct: percentOf(correctCount, marks.length) };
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
