import type { GameMode, Sentence } from '../documents/wordGame';
import { type Random, shuffle } from './random';
import { type ReviewWord, selectReviewSentences } from './review';
import type { Round } from './round';
import { type Selection, selectSentences } from './selectSentences';

type Start = { id: string; random: Random };

function roundOf(mode: GameMode, asked: Sentence[], { id, random }: Start): Round | null {
  if (asked.length === 0) return null;
  return {
    id,
    mode,
    slot: 0,
    questions: asked.map((sentence) => ({
      sentence,
      options: shuffle([sentence.answer, ...sentence.distractors], random),
      audience: null,
      friend: null,
      lifeline: 'none',
      picked: null,
    })),
  };
}

/** Null when the learner's pages have too few sentences. */
export function buildRound(sentences: Sentence[], start: Start & Selection): Round | null {
  return roundOf('game', selectSentences(sentences, start), start);
}

/** Null when there is nothing to review. */
export function buildReviewRound(toReview: ReviewWord[], start: Start): Round | null {
  return roundOf('review', selectReviewSentences(toReview), start);
}
