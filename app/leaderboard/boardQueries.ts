import {
  documentId,
  endBefore,
  limit,
  orderBy,
  type QueryConstraint,
  startAfter,
  where,
} from 'firebase/firestore';

import { type Score, scoreOf } from '@/domain/coins/leaderboard';
import type { Day } from '@/domain/fields';
import type { Database } from '@/services/database';

export const SCORES_IN_PAGE = 50;

/** A class's ranking in one week or, when `week` is null, of all time. */
export type Board = { classId: string; week: Day | null };

/** `rank` is null in a week in which the learner has earned nothing. */
export type Place = { score: Score; rank: number | null; classSize: number };

/** The id settles a full tie, so that the list and a counted rank always agree. */
function bestFirst({ classId, week }: Board): QueryConstraint[] {
  const inClass = where('classId', '==', classId);
  const byId = orderBy(documentId());
  if (week === null) return [inClass, orderBy('coins', 'desc'), orderBy('reachedAt'), byId];
  return [
    inClass,
    where('week', '==', week),
    where('weekCoins', '>', 0),
    orderBy('weekCoins', 'desc'),
    orderBy('weekReachedAt'),
    byId,
  ];
}

export async function fetchScores(
  database: Database,
  board: Board,
  after: Score | null,
): Promise<Score[]> {
  const start = after ? [startAfter(after.coins, after.reachedAt, after.id)] : [];
  const rows = await database.list('leaderboard', [
    ...bestFirst(board),
    ...start,
    limit(SCORES_IN_PAGE),
  ]);
  return rows.map((row) => scoreOf(row, board.week));
}

async function fetchRank(database: Database, board: Board, score: Score): Promise<number | null> {
  if (board.week !== null && score.coins === 0) return null;
  const ahead = [...bestFirst(board), endBefore(score.coins, score.reachedAt, score.id)];
  return (await database.count('leaderboard', ahead)) + 1;
}

/** It counts rows instead of reading them, so it costs three reads in a class of any size. */
export async function fetchPlace(
  database: Database,
  board: Board,
  learnerId: string,
): Promise<Place | null> {
  const row = await database.get('leaderboard', learnerId);
  if (row?.classId !== board.classId) return null;

  const score = scoreOf(row, board.week);
  const [rank, classSize] = await Promise.all([
    fetchRank(database, board, score),
    database.count('leaderboard', [where('classId', '==', board.classId)]),
  ]);
  return { score, rank, classSize };
}
