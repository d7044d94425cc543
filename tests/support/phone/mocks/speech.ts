import { act } from '@testing-library/react-native';
import type { SpeechOptions } from 'expo-speech';

let utterance: SpeechOptions | null = null;

function end(callback: 'onDone' | 'onStopped') {
  const ended = utterance;
  utterance = null;
  ended?.[callback]?.();
}

export const speak = jest.fn((_text: string, options: SpeechOptions = {}) => {
  utterance = options;
  options.onStart?.();
});
export const stop = jest.fn(async () => end('onStopped'));
export const getAvailableVoicesAsync = jest.fn(async () => [
  { identifier: 'english', name: 'English', language: 'en-GB', quality: 'Default' },
  { identifier: 'turkish', name: 'Turkish', language: 'tr-TR', quality: 'Default' },
]);

export function finishSpeaking() {
  act(() => end('onDone'));
}
