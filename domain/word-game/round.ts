import { z } from 'zod/v3';

import { type ActionOf, type NewAction, QUESTIONS_IN_ROUND } from '../actions';
import {
  gameModeSchema,
  type Lifeline,
  lifelineSchema,
  type Sentence,
  sentenceSchema,
} from '../documents/wordGame';
import * as field from '../fields';
import { type Grade, gradeAnswer } from './gradeAnswer';
import { audienceVotes, friendsWord } from './lifelines';
import type { Random } from './random';

const roundQuestionSchema = z.object({
  /** A copy, so that a teacher's edit does not change a round in play. */
  sentence: sentenceSchema,
  options: z.array(z.string()),
  /** The audience's percentage for each option, once asked. */
  audience: z.array(field.percentage).nullable(),
  /** The word that the friend named, once phoned. */
  friend: z.string().nullable(),
  /** The first lifeline used on this question. */
  lifeline: lifelineSchema,
  picked: z.string().nullable(),
});
export type RoundQuestion = z.infer<typeof roundQuestionSchema>;

/** Plain JSON, so that it can be stored and resumed as it was. */
export const roundSchema = z.object({
  id: field.id,
  mode: gameModeSchema,
  questions: z.array(roundQuestionSchema).min(1).max(QUESTIONS_IN_ROUND),
  /** The question on screen; one past the last once the round is over. */
  slot: field.count,
});
export type Round = z.infer<typeof roundSchema>;

export type RoundSummary = { correctCount: number; coins: number; missed: Sentence[] };

export type Help = Exclude<Lifeline, 'none'>;

/** Null once the round is over. */
export function currentQuestion(round: Round): RoundQuestion | null {
  return round.questions[round.slot] ?? null;
}

function unansweredQuestion(round: Round): RoundQuestion | null {
  const question = currentQuestion(round);
  return question?.picked === null ? question : null;
}

function withCurrentQuestion(round: Round, changed: RoundQuestion): Round {
  const questions = round.questions.map((kept, slot) => (slot === round.slot ? changed : kept));
  return { ...round, questions };
}

export function isLifelineUsed({ questions }: Round, help: Help): boolean {
  const result = help === 'audience' ? 'audience' : 'friend';
  return questions.some((question) => question[result] !== null);
}

export function roundAfterLifeline(round: Round, help: Help, random: Random): Round {
  const question = unansweredQuestion(round);
  if (!question || isLifelineUsed(round, help)) return round;

  const { sentence, options, audience, friend, lifeline } = question;
  return withCurrentQuestion(round, {
    ...question,
    audience: help === 'audience' ? audienceVotes(options, sentence.answer, random) : audience,
    friend: help === 'phone' ? friendsWord(sentence, random) : friend,
    lifeline: lifeline === 'none' ? help : lifeline,
  });
}

/** What goes in the outbox for this pick. Null when the question already has its answer. */
export function answerAction(round: Round, picked: string): NewAction | null {
  const question = unansweredQuestion(round);
  if (!question) return null;
  return {
    kind: 'answer',
    mode: round.mode,
    roundId: round.id,
    slot: round.slot,
    sentenceId: question.sentence.id,
    picked,
    heldAnswer: question.sentence.answer,
    lifeline: question.lifeline,
  };
}

export function roundAfterPick(round: Round, picked: string): Round {
  const question = unansweredQuestion(round);
  return question ? withCurrentQuestion(round, { ...question, picked }) : round;
}

/** Moves on only from an answered question, so that a double tap skips nothing. */
export function roundAfterContinue(round: Round): Round {
  const question = currentQuestion(round);
  return question && question.picked !== null ? { ...round, slot: round.slot + 1 } : round;
}

/** Null until the question is answered. */
export function gradeQuestion({ sentence, picked, lifeline }: RoundQuestion): Grade | null {
  if (picked === null) return null;
  return gradeAnswer(sentence, { picked, lifeline, heldAnswer: sentence.answer });
}

/** The round so far. A sentence missed twice is listed once. */
export function summariseRound({ questions }: Round): RoundSummary {
  const grades = questions.map(gradeQuestion);
  const missed = questions.filter((_question, slot) => grades[slot]?.correct === false);
  return {
    correctCount: grades.filter((grade) => grade?.correct).length,
    coins: grades.reduce((total, grade) => total + (grade?.coins ?? 0), 0),
    missed: [...new Map(missed.map(({ sentence }) => [sentence.id, sentence])).values()],
  };
}

/** The part of the round's coins that the server has not answered for yet. */
export function pendingCoins(round: Round, unconfirmed: ActionOf<'answer'>[]): number {
  const slots = unconfirmed.filter(({ roundId }) => roundId === round.id).map(({ slot }) => slot);
  const questions = round.questions.filter((_question, slot) => slots.includes(slot));
  return summariseRound({ ...round, questions }).coins;
}
