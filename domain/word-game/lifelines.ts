import type { Sentence } from '../documents/wordGame';
import { type Random, randomInteger, sample } from './random';

const AUDIENCE_LOWEST_PCT = 45;
const AUDIENCE_HIGHEST_PCT = 75;
const FRIEND_RIGHT_CHANCE = 0.8;

/** A whole percentage for each of the four options, in their order. They total 100. */
export function audienceVotes(options: string[], answer: string, random: Random): number[] {
  const forAnswer = randomInteger(AUDIENCE_LOWEST_PCT, AUDIENCE_HIGHEST_PCT, random);
  const rest = 100 - forAnswer;
  const cuts = [randomInteger(0, rest, random), randomInteger(0, rest, random)];
  const lowCut = Math.min(...cuts);
  const highCut = Math.max(...cuts);

  const votes = [lowCut, highCut - lowCut, rest - highCut];
  votes.splice(options.indexOf(answer), 0, forAnswer);
  return votes;
}

export function friendsWord(
  { answer, distractors }: Pick<Sentence, 'answer' | 'distractors'>,
  random: Random,
): string {
  if (random() < FRIEND_RIGHT_CHANCE) return answer;
  return sample(distractors, 1, random)[0] ?? distractors[0];
}
