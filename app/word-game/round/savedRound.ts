import { z } from 'zod/v3';

import type { GameMode } from '@/domain/documents/wordGame';
import { currentQuestion, roundSchema } from '@/domain/word-game/round';
import { recentlySeenAfter } from '@/domain/word-game/selectSentences';
import type { Storage } from '@/services/storage';

const RECENTLY_SEEN = 'wordGame/recentlySeen';

const savedRoundSchema = z.object({
  round: roundSchema,
  /** A word that was tapped, and may or may not have reached the outbox. */
  picking: z.string().nullable(),
});
export type SavedRound = z.infer<typeof savedRoundSchema>;

function keyOf(classId: string, mode: GameMode): string {
  return `wordGame/rounds/${classId}/${mode}`;
}

export function saveRound(storage: Storage, classId: string, saved: SavedRound): Promise<void> {
  return storage.write(keyOf(classId, saved.round.mode), saved);
}

export function unfinishedRound(
  storage: Storage,
  classId: string,
  mode: GameMode,
): SavedRound | null {
  const saved = savedRoundSchema.safeParse(storage.read(keyOf(classId, mode))).data;
  return saved && currentQuestion(saved.round) ? saved : null;
}

export function recentlySeenIds(storage: Storage): string[] {
  return z.array(z.string()).safeParse(storage.read(RECENTLY_SEEN)).data ?? [];
}

export function rememberSeen(storage: Storage, sentenceIds: string[]): Promise<void> {
  return storage.write(RECENTLY_SEEN, recentlySeenAfter(recentlySeenIds(storage), sentenceIds));
}
