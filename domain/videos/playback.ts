import type { PlayedRange } from '../documents/videos';
import { mergeRanges, playedSeconds } from './ranges';

/** How often the player must report its position. */
export const TICK_INTERVAL_SEC = 0.5;
/** At 2× a tick moves the position one second. This allows for a late tick; further is a seek. */
const LONGEST_STEP_SEC = 2.5;
const SAVE_EVERY_SEC = 5;

export type Tick = { positionSec: number; playing: boolean };

/** The player's last tick, and what has been played since the last save. */
export type Playback = Tick & { unsaved: PlayedRange[] };

export function startPlayback(positionSec: number): Playback {
  return { positionSec, playing: false, unsaved: [] };
}

/** Judges by how the position moved, because the system's fullscreen controls seek unannounced. */
export function playbackAfterTick(last: Playback, tick: Tick, durationSec: number): Playback {
  const isLoaded = durationSec > 0 && Number.isFinite(tick.positionSec) && tick.positionSec >= 0;
  if (!isLoaded) return last;

  const step = tick.positionSec - last.positionSec;
  const wasPlayed = (last.playing || tick.playing) && step > 0 && step <= LONGEST_STEP_SEC;
  if (!wasPlayed) return { ...tick, unsaved: last.unsaved };

  const played = { from: last.positionSec, to: tick.positionSec };
  return { ...tick, unsaved: mergeRanges([...last.unsaved, played], durationSec) };
}

/** For a seek that the app itself makes, which adds nothing however short it is. */
export function playbackAfterSeek(last: Playback, positionSec: number): Playback {
  return { ...last, positionSec };
}

/** The last tick falls short of the end, so the end counts as one more. */
export function playbackAfterEnd(last: Playback, durationSec: number): Playback {
  const end = playbackAfterTick(last, { positionSec: durationSec, playing: true }, durationSec);
  return { ...end, playing: false };
}

export function isDueForSave({ unsaved }: Playback): boolean {
  return playedSeconds(unsaved) >= SAVE_EVERY_SEC;
}

export function playbackAfterSave(last: Playback): Playback {
  return { ...last, unsaved: [] };
}

/** A lesson's length is rounded, so its file can end a little sooner. */
export function isAtEnd(positionSec: number, durationSec: number): boolean {
  return durationSec - positionSec <= 1;
}

/** A lesson that was left at its end starts again from the beginning. */
export function resumePosition(positionSec: number, durationSec: number): number {
  return isAtEnd(positionSec, durationSec) ? 0 : positionSec;
}
