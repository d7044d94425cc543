import { type ActionOf, QUESTIONS_IN_ROUND } from '@/domain/actions';
import { answerRewardId, type Reward } from '@/domain/coins/rewards';
import type { GameAnswer, Sentence, WrongWord } from '@/domain/documents/wordGame';
import type { Instant } from '@/domain/fields';
import { gradeAnswer } from '@/domain/word-game/gradeAnswer';
import { wrongWordAfterAnswer } from '@/domain/word-game/wrongWords';

import { dayFromToday, studyTime } from '../calendar';
import type { SampleLearner } from '../content/people';

const MS_PER_QUESTION = 9000;
const AUDIENCE_SLOT = 4;

type Play = { sentence: Sentence; answer: ActionOf<'answer'> };
type GameHistory = { gameAnswers: GameAnswer[]; wrongWords: WrongWord[]; rewards: Reward[] };

/** The rounds work through the book and end on the learner's page. */
function playsOf(learner: SampleLearner, sentences: Sentence[], now: Instant): Play[] {
  const pool = sentences.filter(({ page }) => page <= learner.group.currentPage);
  const asked = [...pool, ...pool].slice(-learner.roundDays.length * QUESTIONS_IN_ROUND);

  return learner.roundDays.flatMap((day, round) => {
    const endedAt = studyTime(learner, dayFromToday(day, now), now);
    const first = round * QUESTIONS_IN_ROUND;
    return asked.slice(first, first + QUESTIONS_IN_ROUND).map((sentence, slot): Play => {
      const misses = (first + slot + 1) % learner.missEvery === 0;
      return {
        sentence,
        answer: {
          kind: 'answer',
          id: `round-${round}-answer-${slot}`,
          at: endedAt - (QUESTIONS_IN_ROUND - slot) * MS_PER_QUESTION,
          mode: 'game',
          roundId: `round-${round}`,
          slot,
          sentenceId: sentence.id,
          picked: misses ? sentence.distractors[0] : sentence.answer,
          lifeline: slot === AUDIENCE_SLOT ? 'audience' : 'none',
        },
      };
    });
  });
}

export function gameHistory(
  learner: SampleLearner,
  sentences: Sentence[],
  now: Instant,
): GameHistory {
  const userId = learner.id;
  const gameAnswers: GameAnswer[] = [];
  const rewards: Reward[] = [];
  const wrongWords = new Map<string, WrongWord>();

  for (const { sentence, answer } of playsOf(learner, sentences, now)) {
    const { kind: _kind, roundId, slot, ...played } = answer;
    const id = answerRewardId(userId, roundId, slot);
    const { correct, coins } = gradeAnswer(sentence, answer);
    gameAnswers.push({ ...played, id, userId, classId: sentence.classId, correct });
    rewards.push({ id, amount: coins, reason: 'game', at: answer.at });
    const before = wrongWords.get(sentence.id) ?? null;
    const word = wrongWordAfterAnswer(before, answer, { userId, sentence });
    if (word) wrongWords.set(sentence.id, word);
  }
  return { gameAnswers, wrongWords: [...wrongWords.values()], rewards };
}
