import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { withPatience } from './connection';
import { UnfitFileError } from './errors';

type AudioUse = {
  /** Whether another app's music stops, or only dips while ours sounds. */
  others: 'doNotMix' | 'duckOthers';
  recording?: boolean;
};

/** Always passes the whole mode: on iOS, an omitted `playsInSilentMode` becomes false. */
export function setAudioUse({ others, recording = false }: AudioUse): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: recording,
    interruptionMode: others,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}

/** `remove` only takes a player off expo-audio's list; `release` frees its native half. */
export function releasePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

/** In whole seconds. It rejects when the file does not play. */
export async function readAudioDuration(uri: string): Promise<number> {
  const player = createAudioPlayer({ uri });
  const loaded = new Promise<number>((resolve, reject) => {
    player.addListener('playbackStatusUpdate', ({ error, isLoaded, duration }) => {
      if (error) reject(new Error(error));
      else if (isLoaded && duration > 0) resolve(Math.max(1, Math.round(duration)));
    });
  });
  try {
    return await withPatience(loaded);
  } catch {
    throw new UnfitFileError('audio', 'wrongType');
  } finally {
    releasePlayer(player);
  }
}
