import { z } from 'zod/v3';

import * as field from '../fields';

const REPLAYS = 3;
const PLAYS_IN_ATTEMPT = 1 + REPLAYS;

/** An attempt that is not checked yet, as the phone keeps it. */
export const dictationDraftSchema = z.object({
  typed: z.string(),
  plays: field.count,
  /** The recording that was played. */
  audioUrl: z.string().nullable(),
});
export type DictationDraft = z.infer<typeof dictationDraftSchema>;

export const NEW_DRAFT: DictationDraft = { typed: '', plays: 0, audioUrl: null };

export function dictationDraftKey(itemId: string): string {
  return `dictation/${itemId}`;
}

/** Plays of a recording that the teacher has since replaced do not count. */
export function playsUsed(draft: DictationDraft, audioUrl: string): number {
  return draft.audioUrl === audioUrl ? draft.plays : 0;
}

export function draftAfterPlay(draft: DictationDraft, audioUrl: string): DictationDraft {
  return { ...draft, audioUrl, plays: playsUsed(draft, audioUrl) + 1 };
}

export function replaysLeft(plays: number): number {
  return plays === 0 ? REPLAYS : Math.max(0, PLAYS_IN_ATTEMPT - plays);
}
