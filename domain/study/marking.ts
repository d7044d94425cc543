import { classDay } from '../classTime';
import type { Answers, Mark, Prompt, Question } from '../documents/study';
import type { Day, Instant } from '../fields';
import { percentOf } from '../percent';
import { sameTypedText } from '../typed-text/sameTypedText';

function isCorrect({ kind, answer }: Question, given: string | undefined): boolean {
  if (given === undefined) return false;
  return kind === 'choice' ? given === answer : sameTypedText(answer, given);
}

/** One mark for each question, in order. A question left unanswered is wrong. */
export function markAnswers(questions: Question[], answers: Answers): Mark[] {
  const given = new Map(Object.entries(answers));
  return questions.map((question) => ({
    questionId: question.id,
    correct: isCorrect(question, given.get(question.id)),
    answer: question.answer,
    audioTrUrl: question.audioTrUrl,
    audioEnUrl: question.audioEnUrl,
  }));
}

export function scoreOf(marks: Pick<Mark, 'correct'>[]): number {
  return percentOf(marks.filter((mark) => mark.correct).length, marks.length);
}

/** False when an answer is for a question, or picks an option, that the teacher has removed. */
export function answersFit(prompts: Prompt[], answers: Answers): boolean {
  return Object.entries(answers).every(([questionId, given]) => {
    const prompt = prompts.find(({ id }) => id === questionId);
    if (!prompt) return false;
    return prompt.kind === 'typed' || given === '' || prompt.options.includes(given);
  });
}

export function isLate(dueOn: Day, lockedAt: Instant, timeZone: string): boolean {
  return classDay(lockedAt, timeZone) > dueOn;
}
