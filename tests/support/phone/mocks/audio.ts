import { act } from '@testing-library/react-native';
import type { AudioEvents, AudioStatus } from 'expo-audio';
import { SharedObject } from 'expo-modules-core';
import { randomUUID } from 'node:crypto';

export * from './recorder';

type Source = string | { uri: string } | null;

/** The players that are not released, and the length that any clip turns out to have. */
export const audio = {
  players: [] as AudioPlayer[],
  durationSec: 3,
  playing: () => audio.players.filter((player) => player.playing),
};

/** It loads by itself, and plays until a test calls `finish` or `fail`. */
class AudioPlayer extends SharedObject<AudioEvents> {
  id = randomUUID();
  uri: string | null = null;
  isLoaded = false;
  paused = true;
  loop = false;
  volume = 1;
  currentTime = 0;
  playbackRate = 1;
  private loading?: ReturnType<typeof setTimeout>;

  get duration() {
    return this.isLoaded ? audio.durationSec : 0;
  }

  get playing() {
    return !this.paused && this.currentTime < this.duration;
  }

  get currentStatus() {
    const { id, isLoaded, playing, loop, currentTime, duration, playbackRate } = this;
    const passing = { isBuffering: false, didJustFinish: false, error: null };
    return { id, isLoaded, playing, loop, currentTime, duration, playbackRate, ...passing };
  }

  replace(source: Source) {
    clearTimeout(this.loading);
    const uri = typeof source === 'string' ? source : (source?.uri ?? null);
    this.change({ uri, isLoaded: false, currentTime: 0 });
    if (source) this.loading = setTimeout(() => this.change({ isLoaded: true }));
  }

  play = () => this.change({ paused: false });
  pause = () => this.change({ paused: true });
  seekTo = async (currentTime: number) => this.change({ currentTime });
  setPlaybackRate = (playbackRate: number) => this.change({ playbackRate });
  remove = () => this.release();

  release() {
    clearTimeout(this.loading);
    audio.players = audio.players.filter((player) => player !== this);
  }

  /** As on a phone, nothing rewinds at the end unless the player loops. */
  finish() {
    const atEnd = { paused: !this.loop, currentTime: this.loop ? 0 : this.duration };
    act(() => this.change(atEnd, { didJustFinish: true }));
  }

  /** As on a phone, the error shows in one status and is gone from the next. */
  fail(error = 'Source error') {
    clearTimeout(this.loading);
    act(() => this.change({ isLoaded: false, paused: true }, { error }));
  }

  private change(fields: Partial<AudioPlayer>, once: Partial<AudioStatus> = {}) {
    if (!audio.players.includes(this)) throw new Error('This audio player was already released.');
    Object.assign(this, fields);
    this.emit('playbackStatusUpdate', { ...this.currentStatus, ...once });
  }
}

export function createAudioPlayer(source: Source = null) {
  const player = new AudioPlayer();
  audio.players.push(player);
  player.replace(source);
  return player;
}

export const setAudioModeAsync = jest.fn(async () => undefined);
