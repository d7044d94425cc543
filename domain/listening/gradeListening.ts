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
