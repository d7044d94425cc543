import type { GameAnswer, Sentence } from '../documents/wordGame';
import { groupBy, mostCommon, type Counted } from '../tally';

type Miss = Pick<GameAnswer, 'sentenceId' | 'userId' | 'picked'>;

export type MissedSentence = {
  sentence: Sentence;
  misses: number;
  /** How many different learners missed it. */
  learners: number;
  pickedMost: Counted;
};

/** Most misses first; of two equal counts, the sentence that more learners missed. */
export function mostMissedSentences(wrongAnswers: Miss[], sentences: Sentence[]): MissedSentence[] {
  const bySentence = groupBy(wrongAnswers, (answer) => answer.sentenceId);
  const missed: MissedSentence[] = [];
  for (const sentence of sentences) {
    const answers = bySentence.get(sentence.id);
    if (!answers || sentence.deleted) continue;

    // Once the teacher has made a pick the answer, it was the sentence that was wrong.
    const misses = answers.filter(({ picked }) => picked !== sentence.answer);
    const pickedMost = mostCommon(misses.map(({ picked }) => picked));
    const learners = new Set(misses.map(({ userId }) => userId)).size;
    if (pickedMost) missed.push({ sentence, misses: misses.length, learners, pickedMost });
  }
  return missed.sort((a, b) => b.misses - a.misses || b.learners - a.learners);
}
