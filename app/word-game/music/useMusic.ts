import { useEffect, useState } from 'react';
import { z } from 'zod/v3';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { MusicTrack } from '@/domain/documents/wordGame';
import { useInView } from '@/hooks/useInView';
import { useStored } from '@/hooks/useStored';

import { MusicPlayer, type MusicStatus } from './musicPlayer';
import { useTracks } from './useTracks';

const DIPPED_SHARE = 0.2;

const choiceSchema = z.object({ trackId: z.string().nullable(), volume: z.number().min(0).max(1) });
const FIRST_CHOICE = { trackId: null, volume: 0.5 };

export type GameMusic = {
  /** Null is music off. */
  chosen: MusicTrack | null;
  status: MusicStatus;
  volume: number;
  /** Choosing the same track again retries it, or resumes it after a phone call. */
  choose: (track: MusicTrack | null) => void;
  /** Is heard at once, and not remembered. */
  tryVolume: (volume: number) => void;
  keepVolume: (volume: number) => void;
};

/** Plays the learner's chosen track for as long as the caller is in view. */
export function useMusic(dipped: boolean): GameMusic {
  const { reportError } = useServices();
  const { media } = useSession();
  const inView = useInView();
  const tracks = useTracks({ checkOnMount: false });
  const [{ trackId, volume }, remember] = useStored('wordGame/music', choiceSchema, FIRST_CHOICE);
  const [player] = useState(() => new MusicPlayer(media, reportError));
  const status = useStore(player.status);
  const chosen = tracks.data?.find(({ id }) => id === trackId) ?? null;
  const path = chosen?.url;

  useEffect(() => player.setPaused(!inView), [player, inView]);
  useEffect(
    () => player.setVolume(dipped ? volume * DIPPED_SHARE : volume),
    [player, dipped, volume],
  );
  useEffect(() => {
    if (path) void player.loop(path);
    return () => player.stop();
  }, [player, path]);

  function choose(track: MusicTrack | null): void {
    remember({ trackId: track?.id ?? null, volume });
    if (!track || track.url !== path) return;
    if (status === 'failed') void player.loop(track.url);
    else player.setPaused(false);
  }

  return {
    chosen,
    status,
    volume,
    choose,
    tryVolume: (tried) => player.setVolume(tried),
    keepVolume: (kept) => remember({ trackId, volume: kept }),
  };
}
