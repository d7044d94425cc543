import { createVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { createStore } from 'zustand';

import type { Lesson, LessonProgress } from '@/domain/documents/videos';
import { isAtEnd, resumePosition, TICK_INTERVAL_SEC } from '@/domain/videos/playback';
import { PATIENCE_MS } from '@/services/connection';
import type { Media } from '@/services/media';
import type { ReportError } from '@/services/types';

import type { WatchLog } from './watchLog';

export const SKIP_SEC = 10;
/** The first tick after a seek was on its way before it, if it is further than this from the target. */
const NEAR_SEEK_SEC = 1.5;

type State = {
  video: VideoPlayer | null;
  phase: 'loading' | 'ready' | 'buffering' | 'failed';
  /** What the viewer asked for. It stays true while the video loads or buffers. */
  playing: boolean;
  speed: number;
  fullscreen: boolean;
};

/** Streams one lesson, and tells its log what was played. Each load has its own native player. */
export class LessonPlayer {
  readonly state = createStore<State>(() => ({
    video: null,
    phase: 'loading',
    playing: false,
    speed: 1,
    fullscreen: false,
  }));
  private listeners: { remove: () => void }[] = [];
  private patience: ReturnType<typeof setTimeout> | undefined;
  private attempt = 0;
  private justSought = false;
  private resumedAtSec = 0;

  constructor(
    readonly lesson: Lesson,
    readonly log: WatchLog,
    private readonly media: Media,
    private readonly reportError: ReportError,
  ) {}

  async load({ playing }: { playing: boolean }): Promise<void> {
    this.release();
    const { attempt } = this;
    this.state.setState({ playing });
    this.enter('loading');
    try {
      const uri = await this.media.streamUrl(this.lesson.videoUrl);
      if (attempt === this.attempt) this.open(uri);
    } catch (error) {
      this.reportError(error);
      if (attempt === this.attempt) this.fail();
    }
  }

  /** Another phone's newer position may arrive a moment after the lesson opened. */
  resumeFrom(progress: LessonProgress): void {
    this.log.include(progress);
    if (this.log.hasStored || progress.positionSec === this.resumedAtSec) return;
    this.resumedAtSec = progress.positionSec;
    this.moveTo(resumePosition(progress.positionSec, this.lesson.durationSec));
  }

  play(): void {
    const { phase, speed } = this.state.getState();
    if (this.hasEnded) this.moveTo(0);
    if (phase === 'failed') return void this.load({ playing: true });

    this.state.setState({ playing: true });
    if (!this.loadedVideo) return;
    this.loadedVideo.playbackRate = speed;
    this.loadedVideo.play();
  }

  pause(): void {
    this.followStop();
    this.state.getState().video?.pause();
  }

  toggle(): void {
    if (this.state.getState().playing) this.pause();
    else this.play();
  }

  seekTo(positionSec: number): void {
    this.moveTo(Math.min(Math.max(0, positionSec), this.lesson.durationSec));
    this.log.save();
  }

  seekBy(seconds: number): void {
    this.seekTo(this.positionSec + seconds);
  }

  /** A paused video gets its speed when it next plays, because setting it on iOS starts the video. */
  setSpeed(speed: number): void {
    this.state.setState({ speed });
    if (this.loadedVideo && this.state.getState().playing) this.loadedVideo.playbackRate = speed;
  }

  setFullscreen(fullscreen: boolean): void {
    this.state.setState({ fullscreen });
  }

  close(): void {
    if (this.state.getState().playing) this.pause();
    else this.log.saveAndSend();
    this.release();
  }

  private get positionSec(): number {
    return this.log.timeline.getState().positionSec;
  }

  private get hasEnded(): boolean {
    return isAtEnd(this.positionSec, this.lesson.durationSec);
  }

  private get loadedVideo(): VideoPlayer | null {
    const { video, phase } = this.state.getState();
    return phase === 'ready' || phase === 'buffering' ? video : null;
  }

  private open(uri: string): void {
    const video = createVideoPlayer({ uri });
    video.preservesPitch = true;
    video.timeUpdateEventInterval = TICK_INTERVAL_SEC;
    this.listeners = [
      video.addListener('statusChange', ({ status }) => this.followStatus(status)),
      video.addListener('playingChange', ({ isPlaying }) => this.followPlaying(isPlaying)),
      video.addListener('timeUpdate', ({ currentTime }) =>
        this.followTick(currentTime, video.playing),
      ),
      video.addListener('playbackRateChange', ({ playbackRate }) =>
        this.state.setState({ speed: playbackRate }),
      ),
      video.addListener('playToEnd', () => this.followEnd()),
    ];
    this.state.setState({ video });
  }

  private followStatus(status: VideoPlayerStatus): void {
    if (status === 'error') {
      this.fail();
    } else if (this.loadedVideo) {
      // iOS reports any empty buffer as loading, even when nothing is left to play.
      this.enter(status === 'loading' && !this.hasEnded ? 'buffering' : 'ready');
    } else if (status === 'readyToPlay') {
      this.enter('ready');
      if (this.positionSec > 0) this.moveTo(this.positionSec);
      if (this.state.getState().playing) this.play();
    }
  }

  /** The system's controls and phone calls start and stop the video too. A stall is not a pause. */
  private followPlaying(isPlaying: boolean): void {
    if (isPlaying) this.state.setState({ playing: true });
    else if (this.state.getState().phase === 'ready') this.followStop();
  }

  /** It leaves the native player alone: iOS stops for a moment after a seek, and then plays on. */
  private followStop(): void {
    if (!this.state.getState().playing) return;
    this.state.setState({ playing: false });
    if (this.loadedVideo) this.followTick(this.loadedVideo.currentTime, false);
    this.log.saveAndSend();
  }

  private followTick(positionSec: number, playing: boolean): void {
    if (!this.loadedVideo) return;
    const isStale = this.justSought && Math.abs(positionSec - this.positionSec) > NEAR_SEEK_SEC;
    this.justSought = false;
    if (!isStale) this.log.tick({ positionSec, playing });
  }

  private followEnd(): void {
    if (!this.loadedVideo) return;
    this.enter('ready');
    this.state.setState({ playing: false });
    this.loadedVideo.pause();
    this.log.end();
    this.log.saveAndSend();
  }

  private moveTo(positionSec: number): void {
    this.log.seek(positionSec);
    if (!this.loadedVideo) return;
    this.justSought = true;
    this.loadedVideo.currentTime = positionSec;
  }

  /** On a dead signal a player buffers for ever, so waiting has a time limit. */
  private enter(phase: State['phase']): void {
    clearTimeout(this.patience);
    if (phase === 'loading' || phase === 'buffering')
      this.patience = setTimeout(() => this.fail(), PATIENCE_MS);
    this.state.setState({ phase });
  }

  private fail(): void {
    this.enter('failed');
    this.pause();
  }

  private release(): void {
    const { video } = this.state.getState();
    this.attempt += 1;
    clearTimeout(this.patience);
    if (!video) return;
    for (const listener of this.listeners) listener.remove();
    this.state.setState({ video: null });
    video.timeUpdateEventInterval = 0;
    video.release();
  }
}
