import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { AT_REST, ClipPlayer, type Playback } from '@/services/clipPlayer';
import type { MediaSource } from '@/services/media';

import { useInView } from './useInView';

/**
 * One player for all of a screen's clips. It pauses when the screen or the app is left.
 * `onStart` is called when a play from the beginning has loaded and begun; resuming is not one.
 */
export function useClipPlayer(onStart?: () => void): ClipPlayer {
  const { reportError } = useServices();
  const { media } = useSession();
  const inView = useInView();
  const [player] = useState(() => new ClipPlayer(media, reportError));
  const started = useEffectEvent(() => onStart?.());

  useEffect(() => {
    const stopFollowing = player.playback.subscribe((now, before) => {
      if (before.state === 'loading' && now.state === 'playing') started();
    });
    return () => {
      stopFollowing();
      player.stop();
    };
  }, [player]);

  useEffect(() => {
    if (!inView) player.pause();
  }, [inView, player]);

  return player;
}

/** How one clip is doing. Only the caller renders again as it plays. */
export function usePlayback(player: ClipPlayer, source: MediaSource): Playback {
  return useStore(player.playback, (playback) => (playback.source === source ? playback : AT_REST));
}
