import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { type Backend, LOOPBACK } from './backend';

const COMPUTER_FROM_ANDROID_EMULATOR = '10.0.2.2';

/** The computer that serves the bundle runs the emulators too. */
function findHost(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK;
  return Platform.OS === 'android' && host === LOOPBACK ? COMPUTER_FROM_ANDROID_EMULATOR : host;
}

/**
 * The ports come in a variable, which Metro adds as it serves a bundle. The app config would not
 * do: for the browser it is compiled into a module, and outlives the run in Metro's cache.
 */
export function findBackend(): Backend {
  const ports =
    globalThis.sayfaLaunch?.ports ?? JSON.parse(process.env.EXPO_PUBLIC_SAYFA_PORTS ?? 'null');
  if (!ports) throw new Error('The emulators are not running. Start Sayfa with `npm run dev`.');
  return { host: findHost(), ports };
}
