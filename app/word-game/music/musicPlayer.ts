import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';
import { createStore } from 'zustand';

import { releasePlayer, setAudioUse, whenLoaded } from '@/services/audio';
import { withPatience } from '@/services/connection';
import type { Media } from '@/services/media';
import type { ReportError } from '@/services/types';

export type MusicStatus = 'off' | 'loading' | 'ready' | 'failed';

/** Loops one track. Until it is given one it touches no audio, so other apps' music plays on. */
export class MusicPlayer {
  readonly status = createStore<MusicStatus>(() => 'off');
  private player: AudioPlayer | null = null;
  private attempt = new AbortController();
  private volume = 1;
  private paused = false;

  constructor(
    private readonly media: Media,
    private readonly reportError: ReportError,
  ) {}

  async loop(path: string): Promise<void> {
    this.stop();
    this.attempt = new AbortController();
    const { signal } = this.attempt;
    this.status.setState('loading');
    try {
      const uri = await withPatience(this.media.localUri(path));
      if (!signal.aborted) await setAudioUse({ others: 'doNotMix' });
      if (signal.aborted) return;
      this.player = createAudioPlayer({ uri });
      this.player.loop = true;
      this.player.volume = this.volume;
      this.player.addListener('playbackStatusUpdate', (update) => {
        if (!signal.aborted) this.follow(path, update);
      });
      await withPatience(whenLoaded(this.player));
      if (signal.aborted) return;
      this.status.setState('ready');
      this.setPaused(this.paused);
    } catch (error) {
      this.reportError(error);
      if (!signal.aborted) this.stop('failed');
    }
  }

  stop(status: 'off' | 'failed' = 'off'): void {
    this.attempt.abort();
    if (this.player) releasePlayer(this.player);
    this.player = null;
    this.status.setState(status);
  }

  setVolume(volume: number): void {
    this.volume = volume;
    if (this.player) this.player.volume = volume;
  }

  setPaused(paused: boolean): void {
    this.paused = paused;
    if (this.status.getState() !== 'ready') return;
    try {
      if (paused) this.player?.pause();
      else this.player?.play();
    } catch (error) {
      // iOS refuses to play during a phone call.
      this.reportError(error);
      this.stop('failed');
    }
  }

  private follow(path: string, { error }: AudioStatus): void {
    if (!error) return;
    this.media.forget(path);
    this.stop('failed');
  }
}
