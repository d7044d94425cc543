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
  // On iOS every pause closes the audio session a moment later, even under a new recording.
  if (player.playing) player.pause();
  player.remove();
  player.release();
}

/** Rejects when the file does not play. */
export function whenLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('playbackStatusUpdate', ({ error, isLoaded }) => {
      if (error) reject(new Error(error));
      else if (isLoaded) resolve();
    });
    // Loading starts with the player, and a status sent before anyone listened is not repeated.
    if (player.isLoaded) resolve();
  });
}

/** In whole seconds, or 0 if the file does not say. It rejects when the file does not play. */
export async function readAudioDuration(uri: string): Promise<number> {
  const player = createAudioPlayer({ uri });
  try {
    await withPatience(whenLoaded(player));
    return player.duration > 0 ? Math.max(1, Math.round(player.duration)) : 0;
  } catch {
    throw new UnfitFileError('audio', 'wrongType');
  } finally {
    releasePlayer(player);
  }
}
