import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

import { NoConnectionError } from './errors';
import type { Services } from './types';

export const PATIENCE_MS = 20_000;

const PING_EVERY_MS = 10_000;
const MOST_UNANSWERED_PINGS = 2;

/** Left alone, Firestore sits out a back-off of up to a minute after the signal returns. */
export function reconnect({ firebase, reportError }: Services): void {
  if (!onlineManager.isOnline()) return;
  Promise.all([disableNetwork(firebase.db), enableNetwork(firebase.db)]).catch(reportError);
}

/** Tells React Query, and through it the rest of the app, about signal and foreground. */
export function watchConnection(services: Services): () => void {
  // Our own requests show whether the server can be reached, so no third party is pinged.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
  });

  const stopReconnecting = onlineManager.subscribe(() => reconnect(services));

  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
  });

  return () => {
    stopNetInfo();
    stopReconnecting();
    appState.remove();
  };
}

export function requireConnection(): void {
  if (!onlineManager.isOnline()) throw new NoConnectionError();
}

/** For work that hangs on a bad signal instead of failing. The work itself is not cancelled. */
export function withPatience<Result>(
  work: Promise<Result>,
  patienceMs: number = PATIENCE_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new NoConnectionError()), patienceMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * For a download that can rightly take minutes and reports no progress. It is given up only when
 * `ping`, a small request sent beside it, goes unanswered too. The download is not cancelled.
 */
export function whileServerAnswers<Result>(
  download: Promise<Result>,
  ping: () => Promise<unknown>,
): Promise<Result> {
  let timer: ReturnType<typeof setInterval>;
  let unanswered = 0;

  return new Promise<Result>((resolve, reject) => {
    download.then(resolve, reject);
    timer = setInterval(async () => {
      if (unanswered === MOST_UNANSWERED_PINGS) return reject(new NoConnectionError());
      unanswered += 1;
      const [{ status }] = await Promise.allSettled([ping()]);
      if (status === 'fulfilled') unanswered = 0;
    }, PING_EVERY_MS);
  }).finally(() => clearInterval(timer));
}
