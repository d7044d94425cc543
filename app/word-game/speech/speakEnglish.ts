import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';

const LEARNER_RATE = 0.9;

// Android's voices that need a signal, and the robotic and novelty voices of iOS.
const LAST_RESORT_VOICE = /network|eloquence|speech\.synthesis/i;

function englishVoice(voices: Voice[]): Voice | undefined {
  const english = voices.filter(({ language }) => /^en(?:[-_]|$)/i.test(language));
  const natural = english.filter(({ identifier }) => !LAST_RESORT_VOICE.test(identifier));
  return natural.find(({ language }) => language === 'en-US') ?? natural[0] ?? english[0];
}

/**
 * Resolves once the text has been read or `signal` has cut it short; with false when the phone
 * cannot speak English. The voice is named, as a phone otherwise falls back to its own language.
 */
export async function speakEnglish(text: string, signal: AbortSignal): Promise<boolean> {
  const voice = englishVoice(await getAvailableVoicesAsync());
  if (!voice) return false;
  if (signal.aborted) return true;

  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => stop().catch(reject));
    speak(text, {
      voice: voice.identifier,
      language: 'en',
      rate: LEARNER_RATE,
      // On iOS the app's own audio session would stop the learner's music.
      useApplicationAudioSession: false,
      onDone: () => resolve(true),
      onStopped: () => resolve(true),
      onError: () => resolve(false),
    });
  });
}
