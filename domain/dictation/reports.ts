import { bestPctOf, type ClipProgress, newestFirst } from '../clips/progress';
import type { User } from '../documents/people';
import type { DictationItem, PracticeResult } from '../documents/practice';
import { groupBy } from '../tally';
import { type DictationGrade, gradeDictationItem, type Wordings } from './gradeDictation';
import { type MissedWord, mostMissedWords } from './mostMissedWords';

export const RECENT_ATTEMPTS = 50;

export type LearnerReport = Pick<User, 'id' | 'displayName'> & {
  /** Newest first. */
  attempts: PracticeResult[];
  first: PracticeResult | null;
  bestPct: number | null;
};

export type ClassReport = {
  /** The weakest first try comes first, and those who have not tried come last. */
  learners: LearnerReport[];
  triedCount: number;
  averagePct: number;
  missedWords: MissedWord[];
};

/** Against the item as it now stands. */
export function gradeAttempt(item: Wordings, { typed }: PracticeResult): DictationGrade {
  return gradeDictationItem(item, typed ?? '');
}

/** Only recent attempts count, so a word that has been learnt leaves the list. */
export function wordsMissedLately(clips: ClipProgress<DictationItem>[]): MissedWord[] {
  const all = clips.flatMap(({ item, attempts }) =>
    attempts.map((attempt) => ({ ...attempt, item })),
  );
  const recent = newestFirst(all).slice(0, RECENT_ATTEMPTS);
  return mostMissedWords(recent.map((attempt) => gradeAttempt(attempt.item, attempt)));
}

function weakestFirst(a: LearnerReport, b: LearnerReport): number {
  if (a.first && b.first) return a.first.accuracyPct - b.first.accuracyPct;
  return b.attempts.length - a.attempts.length;
}

/**
 * Covers the learners whose level offers them the clip, and any who tried it at an earlier level.
 * The average and the words come from first tries: after one, a learner has seen the transcript.
 */
export function classReport(
  item: DictationItem,
  inClass: User[],
  results: PracticeResult[],
): ClassReport {
  const attemptsByLearner = groupBy(newestFirst(results), ({ userId }) => userId);
  const covered = inClass.filter(
    ({ id, level }) => level === item.level || attemptsByLearner.has(id),
  );
  const learners = covered.map(({ id, displayName }) => {
    const attempts = attemptsByLearner.get(id) ?? [];
    return {
      id,
      displayName,
      attempts,
      first: attempts.at(-1) ?? null,
      bestPct: bestPctOf(attempts),
    };
  });
  const firstTries = learners.flatMap(({ first }) => first ?? []);
  const totalPct = firstTries.reduce((total, { accuracyPct }) => total + accuracyPct, 0);

  return {
    learners: learners.sort(weakestFirst),
    triedCount: firstTries.length,
    averagePct: firstTries.length > 0 ? Math.round(totalPct / firstTries.length) : 0,
    missedWords: mostMissedWords(firstTries.map((attempt) => gradeAttempt(item, attempt))),
  };
}
