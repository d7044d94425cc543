import { classDay } from '../classTime';
import type { Answers, Mark, Prompt, Question } from '../documents/study';
import type { Day, Instant } from '../fields';
import { percentOf } from '../percent';
import { sameTypedText } from '../typed-text/sameTypedText';

function isCorrect({ kind, answer }: Question, given: string): boolean {
  return kind === 'choice' ? given === answer : sameTypedText(answer, given);
}

/** One mark for each question, in order. A question left unanswered is wrong. */
export function markAnswers(questions: Question[], answers: Answers): Mark[] {
  return questions.map((question) => ({
    questionId: question.id,
    correct: isCorrect(question, answers[question.id] ?? ''),
    answer: question.answer,
    audioTrUrl: question.audioTrUrl,
    audioEnUrl: question.audioEnUrl,
  }));
}

export function scoreOf(marks: Pick<Mark, 'correct'>[]): number {
  return percentOf(marks.filter((mark) => mark.correct).length, marks.length);
}

export function canBeGiven({ kind, options }: Prompt, given: string): boolean {
  return kind === 'typed' || given === '' || options.includes(given);
}

/**
 * Whether these answers were given to these very questions: there is one for each, empty if it was
 * left blank, and every choice is still on offer.
 */
export function answersFit(prompts: Prompt[], answers: Answers): boolean {
  if (Object.keys(answers).length !== prompts.length) return false;
  return prompts.every((prompt) => {
    const given = answers[prompt.id];
    return given !== undefined && canBeGiven(prompt, given);
  });
}

export function isLate(dueOn: Day, lockedAt: Instant, timeZone: string): boolean {
  return classDay(lockedAt, timeZone) > dueOn;
}
