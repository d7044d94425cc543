import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore, type StoreApi } from 'zustand';

import { clearUpAfter } from './clearUpAfter';
import { openSession, type Session } from './session';
import type { Storage } from './storage';
import type { Services } from './types';

const LAST_UID = 'signedInAs';
const SIGNING_OUT = 'signingOut';

export type SessionState =
  | { status: 'starting' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; session: Session }
  | { status: 'failed'; error: unknown };

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'starting' }));
}

/** Keeps the store's session that of whoever is signed in. Returns a function that stops. */
export function followSignIn(
  store: SessionStore,
  services: Services,
  phoneStorage: Storage,
): () => void {
  const { firebase, mediaCache, reportError } = services;
  let current: { uid: string | null } | null = null;
  let opening: Promise<Session> | null = null;

  function moveTo(next: SessionState): void {
    const previous = store.getState();
    store.setState(next, true);
    if (previous.status === 'signedIn') previous.session.close();
  }

  async function become(uid: string | null): Promise<void> {
    if (current?.uid === uid) return;
    const turn = { uid };
    current = turn;
    phoneStorage.write(LAST_UID, uid).catch(reportError);
    opening?.then((previous) => clearUpAfter(previous, mediaCache)).catch(reportError);
    opening = uid ? openSession(uid, services, leave) : null;
    if (!opening) return moveTo({ status: 'signedOut' });

    moveTo({ status: 'starting' });
    try {
      const session = await opening;
      if (current === turn) moveTo({ status: 'signedIn', session });
      else session.close();
    } catch (error) {
      if (current === turn) moveTo({ status: 'failed', error });
    }
  }

  function followFirebase(): void {
    if (!phoneStorage.read(SIGNING_OUT)) void become(firebase.auth.currentUser?.uid ?? null);
  }

  async function leave(): Promise<void> {
    await phoneStorage.write(SIGNING_OUT, true).catch(reportError);
    await become(null);
    await signOut(firebase.auth);
    await phoneStorage.remove([SIGNING_OUT]);
    followFirebase();
  }

  // Firebase asks its server before it says who is signed in or lets them sign out. That takes
  // a minute on a stalled signal, so the phone keeps its own note of both.
  const lastUid = phoneStorage.read(LAST_UID);
  if (phoneStorage.read(SIGNING_OUT)) leave().catch(reportError);
  else if (typeof lastUid === 'string') void become(lastUid);
  const stop = onAuthStateChanged(firebase.auth, followFirebase);

  return () => {
    stop();
    current = null;
    moveTo({ status: 'starting' });
  };
}
