import { act } from '@testing-library/react-native';
import { SharedObject, useReleasingSharedObject } from 'expo-modules-core';
import type { VideoPlayerEvents, VideoPlayerStatus, VideoViewProps } from 'expo-video';
import { Component } from 'react';
import { View } from 'react-native';

import { passTime } from '../clock';

type Source = string | { uri: string } | null;

/** The players that are not released, and the length that any video turns out to have. */
export const video = { players: [] as VideoPlayer[], durationSec: 100 };

/** It loads by itself. Time passes only when a test calls `playFor`. */
class VideoPlayer extends SharedObject<VideoPlayerEvents> {
  uri: string | null = null;
  status: VideoPlayerStatus = 'idle';
  playing = false;
  currentTime = 0;
  duration = 0;
  playbackRate = 1;
  timeUpdateEventInterval = 0;

  async replaceAsync(source: Source) {
    this.uri = typeof source === 'string' ? source : (source?.uri ?? null);
    this.currentTime = 0;
    this.duration = 0;
    this.setStatus(source ? 'loading' : 'idle');
    setTimeout(() => this.finishLoading());
  }

  play = () => this.setPlaying(true);
  pause = () => this.setPlaying(false);
  replay = () => this.seekBy(-this.currentTime);

  seekBy(seconds: number) {
    this.currentTime = Math.min(this.duration, Math.max(0, this.currentTime + seconds));
  }

  release() {
    this.status = 'idle';
    video.players = video.players.filter((player) => player !== this);
  }

  /** Plays this many seconds of the video. As on a phone, the last tick falls short of the end. */
  playFor(seconds: number) {
    if (!this.playing || this.status !== 'readyToPlay') throw new Error('No video is playing.');
    const until = Math.min(this.duration, this.currentTime + seconds);
    const step = this.timeUpdateEventInterval * this.playbackRate || seconds;
    while (this.playing && this.currentTime < until) {
      const next = Math.min(until, this.currentTime + step);
      passTime(((next - this.currentTime) / this.playbackRate) * 1000);
      this.currentTime = next;
      act(() => this.tick());
    }
  }

  fail(message = 'Source error') {
    act(() => {
      this.setPlaying(false);
      this.setStatus('error', { message });
    });
  }

  private tick() {
    if (this.currentTime === this.duration) {
      this.emit('playToEnd');
      this.setPlaying(false);
    } else if (this.timeUpdateEventInterval > 0) {
      this.emit('timeUpdate', {
        currentTime: this.currentTime,
        bufferedPosition: this.duration,
        currentLiveTimestamp: null,
        currentOffsetFromLive: null,
      });
    }
  }

  private finishLoading() {
    if (this.status !== 'loading') return;
    this.duration = video.durationSec;
    this.emit('sourceLoad', {
      videoSource: this.uri,
      duration: this.duration,
      availableVideoTracks: [],
      availableSubtitleTracks: [],
      availableAudioTracks: [],
    });
    this.setStatus('readyToPlay');
  }

  private setStatus(status: VideoPlayerStatus, error?: { message: string }) {
    const oldStatus = this.status;
    this.status = status;
    this.emit('statusChange', { status, oldStatus, error });
  }

  private setPlaying(isPlaying: boolean) {
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying, oldIsPlaying: !isPlaying });
  }
}

export function createVideoPlayer(source: Source) {
  const player = new VideoPlayer();
  video.players.push(player);
  player.replaceAsync(source);
  return player;
}

export function useVideoPlayer(source: Source, setUp?: (player: VideoPlayer) => void) {
  return useReleasingSharedObject(() => {
    const player = createVideoPlayer(source);
    setUp?.(player);
    return player;
  }, [JSON.stringify(source)]);
}

export class VideoView extends Component<VideoViewProps> {
  enterFullscreen = jest.fn(async () => this.props.onFullscreenEnter?.());
  exitFullscreen = jest.fn(async () => this.props.onFullscreenExit?.());

  render() {
    const { player: _player, ...viewProps } = this.props;
    return <View {...viewProps} />;
  }
}
