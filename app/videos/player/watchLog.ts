import { createStore } from 'zustand';

import type { LessonProgress, PlayedRange } from '@/domain/documents/videos';
import {
  isDueForSave,
  type Playback,
  playbackAfterEnd,
  playbackAfterSave,
  playbackAfterSeek,
  playbackAfterTick,
  startPlayback,
  type Tick,
} from '@/domain/videos/playback';
import { secondsStillNeeded } from '@/domain/videos/progress';
import { mergeRanges } from '@/domain/videos/ranges';

export type Watch = { ranges: PlayedRange[]; positionSec: number; completes: boolean };

export type WatchKeeper = {
  /** Puts the watch on disk, and says whether that worked. */
  store: (watch: Watch) => Promise<boolean>;
  sendNow: () => void;
};

type Timeline = { positionSec: number; played: PlayedRange[] };

/** Turns a player's ticks into the parts played, and has them stored every few seconds. */
export class WatchLog {
  readonly timeline = createStore<Timeline>(() => ({ positionSec: 0, played: [] }));
  /** Whether this sitting has stored anything, and so has a position of its own. */
  hasStored = false;
  private playback = startPlayback(0);
  private failedToStore: PlayedRange[] = [];
  private watched = false;
  private storing = Promise.resolve();

  constructor(
    private readonly durationSec: number,
    private readonly keeper: WatchKeeper,
  ) {}

  /** Takes in what was played before, on this phone or another. */
  include({ ranges, watched }: LessonProgress): void {
    this.watched ||= watched;
    this.timeline.setState({ played: this.playedWith(ranges) });
  }

  tick(tick: Tick): void {
    this.moveTo(playbackAfterTick(this.playback, tick, this.durationSec));
    if (isDueForSave(this.playback)) this.save();
  }

  seek(positionSec: number): void {
    this.moveTo(playbackAfterSeek(this.playback, positionSec));
  }

  end(): void {
    this.moveTo(playbackAfterEnd(this.playback, this.durationSec));
  }

  /** Stores the position and what was played since the last save. Sending can wait. */
  save(): void {
    const { unsaved, positionSec } = this.playback;
    const ranges = mergeRanges([...this.failedToStore, ...unsaved], this.durationSec);
    const completes = !this.watched && this.hasPlayedEnough();
    this.playback = playbackAfterSave(this.playback);
    this.failedToStore = [];
    this.hasStored = true;
    this.watched ||= completes;

    this.storing = this.keeper.store({ ranges, positionSec, completes }).then((stored) => {
      if (stored) return;
      this.failedToStore.push(...ranges);
      if (completes) this.watched = false;
    });
  }

  saveAndSend(): void {
    if (this.playback.unsaved.length > 0 || this.failedToStore.length > 0) this.save();
    void this.storing.then(this.keeper.sendNow);
  }

  private moveTo(playback: Playback): void {
    const hadPlayedEnough = this.hasPlayedEnough();
    this.playback = playback;
    this.timeline.setState({
      positionSec: playback.positionSec,
      played: this.playedWith(playback.unsaved),
    });
    if (!hadPlayedEnough && this.hasPlayedEnough()) this.saveAndSend();
  }

  private playedWith(ranges: PlayedRange[]): PlayedRange[] {
    return mergeRanges([...this.timeline.getState().played, ...ranges], this.durationSec);
  }

  private hasPlayedEnough(): boolean {
    return secondsStillNeeded(this.timeline.getState().played, this.durationSec) === 0;
  }
}
