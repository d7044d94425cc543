import { coinsForPractice } from '../coins/rewards';
import type { Clip, PracticeResult } from '../documents/practice';
import type { Day } from '../fields';
import { groupBy } from '../tally';

/** A dictation or listening item, its place in the level, and how one learner has done at it. */
export type ClipProgress<Item extends Clip = Clip> = {
  id: string;
  item: Item;
  number: number;
  total: number;
  nextId: string | null;
  /** Newest first. */
  attempts: PracticeResult[];
  bestPct: number | null;
  rewardedToday: boolean;
};

export function newestFirst<Attempt extends Pick<PracticeResult, 'at'>>(
  attempts: Attempt[],
): Attempt[] {
  return [...attempts].sort((a, b) => b.at - a.at);
}

export function bestPctOf(attempts: PracticeResult[]): number | null {
  if (attempts.length === 0) return null;
  return Math.max(...attempts.map(({ accuracyPct }) => accuracyPct));
}

export function isPass(accuracyPct: number): boolean {
  return coinsForPractice(accuracyPct) > 0;
}

/** Oldest clip first, so that a new one never renumbers the others. */
export function inListOrder<Item extends Clip>(items: Item[]): Item[] {
  return [...items].sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
}

export function progressOfClips<Item extends Clip>(
  items: Item[],
  results: PracticeResult[],
  today: Day,
): ClipProgress<Item>[] {
  // For a moment, a result is both in the outbox and among the server's.
  const distinct = [...new Map(results.map((result) => [result.id, result])).values()];
  const attemptsByItem = groupBy(newestFirst(distinct), ({ itemId }) => itemId);
  const inOrder = inListOrder(items);

  return inOrder.map((item, index) => {
    const attempts = attemptsByItem.get(item.id) ?? [];
    return {
      id: item.id,
      item,
      number: index + 1,
      total: inOrder.length,
      nextId: inOrder[index + 1]?.id ?? null,
      attempts,
      bestPct: bestPctOf(attempts),
      rewardedToday: attempts.some(({ day, accuracyPct }) => day === today && isPass(accuracyPct)),
    };
  });
}

export function coinsForAttempt({ rewardedToday }: ClipProgress, accuracyPct: number): number {
  return rewardedToday ? 0 : coinsForPractice(accuracyPct);
}
