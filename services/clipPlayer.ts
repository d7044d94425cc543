import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';
import { createStore } from 'zustand';

import { releasePlayer, setAudioUse, whenLoaded } from './audio';
import { PATIENCE_MS } from './connection';
import type { Media, MediaSource } from './media';
import type { ReportError } from './types';

export type Playback = {
  source: MediaSource | null;
  state: 'idle' | 'loading' | 'playing' | 'paused' | 'failed';
  positionSec: number;
  durationSec: number;
};

export const AT_REST: Playback = { source: null, state: 'idle', positionSec: 0, durationSec: 0 };

/**
 * Plays spoken clips, one at a time in the whole app. It holds a native player only while a clip
 * is open, as Android stalls after about 40 of them.
 */
export class ClipPlayer {
  private static audible: ClipPlayer | null = null;

  readonly playback = createStore<Playback>(() => AT_REST);
  private player: AudioPlayer | null = null;
  private patience: ReturnType<typeof setTimeout> | undefined;
  private rate = 1;
  private turn = 0;
  private shouldSound = false;
  private sounding = false;

  constructor(
    private readonly media: Media,
    private readonly reportError: ReportError,
  ) {}

  /** Starts, pauses or resumes the source, or tries it again after a failure. */
  toggle(source: MediaSource): void {
    const current = this.playback.getState();
    const state = current.source === source ? current.state : 'idle';
    if (state === 'playing' || state === 'loading') this.pause();
    else if (state === 'paused') this.play(source);
    else void this.start(source);
  }

  pause(): void {
    const { state } = this.playback.getState();
    if (state === 'loading') this.stop();
    if (state !== 'playing') return;
    this.shouldSound = false;
    this.playback.setState({ state: 'paused' });
    this.player?.pause();
  }

  stop(): void {
    this.turn += 1;
    clearTimeout(this.patience);
    if (this.player) releasePlayer(this.player);
    this.player = null;
    this.playback.setState(AT_REST);
  }

  /** The pitch stays the same. */
  setRate(rate: number): void {
    this.rate = rate;
    if (this.playback.getState().state === 'playing') this.player?.setPlaybackRate(rate, 'high');
  }

  private async start(source: MediaSource): Promise<void> {
    this.stop();
    const { turn } = this;
    this.playback.setState({ source, state: 'loading' });
    this.patience = setTimeout(() => this.fail(source), PATIENCE_MS);
    try {
      const [uri] = await Promise.all([
        this.media.localUri(source),
        setAudioUse({ others: 'duckOthers' }),
      ]);
      if (turn !== this.turn) return;
      this.player = createAudioPlayer({ uri }, { updateInterval: 250 });
      this.player.addListener('playbackStatusUpdate', (status) => {
        if (turn === this.turn) this.follow(source, status);
      });
      await whenLoaded(this.player);
      if (turn === this.turn) this.play(source);
    } catch (error) {
      this.reportError(error);
      if (turn === this.turn) this.fail(source);
    }
  }

  private play(source: MediaSource): void {
    clearTimeout(this.patience);
    if (ClipPlayer.audible !== this) ClipPlayer.audible?.pause();
    ClipPlayer.audible = this;
    try {
      this.shouldSound = true;
      this.player?.setPlaybackRate(this.rate, 'high');
      this.player?.play();
      this.sounding = false;
      this.playback.setState({ state: 'playing' });
    } catch (error) {
      // iOS refuses to play during a phone call.
      this.reportError(error);
      this.fail(source);
    }
  }

  private follow(source: MediaSource, status: AudioStatus): void {
    const { state } = this.playback.getState();
    if (status.error) {
      this.media.forget(source);
      this.fail(source);
    } else if (status.didJustFinish) {
      this.stop();
    } else if (status.playing && !this.shouldSound) {
      // Back in the foreground, expo-audio resumes what was playing, even if we have paused it since.
      this.player?.pause();
    } else if (state === 'playing') {
      // A phone call or unplugged headphones stop the sound without our asking.
      const interrupted = this.sounding && !status.playing && !status.isBuffering;
      this.sounding ||= status.playing;
      this.playback.setState({ positionSec: status.currentTime, durationSec: status.duration });
      if (interrupted) this.pause();
    }
  }

  private fail(source: MediaSource): void {
    this.stop();
    this.playback.setState({ source, state: 'failed' });
  }
}
