import type { Storage } from './storage';
import type { PushAddress, PushService } from './types';

// Releasing a token needs a signal, so the phone remembers that it holds one until that succeeds.
const HOLDS_TOKEN = 'holdsPushToken';

export function holdsToken(phoneStorage: Storage): boolean {
  return phoneStorage.read(HOLDS_TOKEN) === true;
}

export async function takeToken(push: PushService, phoneStorage: Storage): Promise<PushAddress> {
  await phoneStorage.write(HOLDS_TOKEN, true);
  return push.registerToken();
}

/** Stops this phone's reminders and pushes. */
export async function silencePhone(push: PushService, phoneStorage: Storage): Promise<void> {
  await Promise.all([push.setReminders([]), push.releaseToken()]);
  await phoneStorage.remove([HOLDS_TOKEN]);
}
