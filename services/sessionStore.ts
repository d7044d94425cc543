import { onAuthStateChanged } from 'firebase/auth';
import { createStore, type StoreApi } from 'zustand';

import { openSession, type Session } from './session';
import type { Storage } from './storage';
import type { Services } from './types';

const LAST_UID = 'signedInAs';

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
  let current: { uid: string | null } | null = null;

  function moveTo(next: SessionState): void {
    const previous = store.getState();
    store.setState(next, true);
    if (previous.status === 'signedIn') previous.session.close();
  }

  async function become(uid: string | null): Promise<void> {
    if (current?.uid === uid) return;
    const turn = { uid };
    current = turn;
    phoneStorage.write(LAST_UID, uid).catch(services.reportError);
    if (!uid) return moveTo({ status: 'signedOut' });

    moveTo({ status: 'starting' });
    try {
      const session = await openSession(uid, services);
      if (current === turn) moveTo({ status: 'signedIn', session });
      else session.close();
    } catch (error) {
      if (current === turn) moveTo({ status: 'failed', error });
    }
  }

  // Firebase asks its server before it says who is signed in, which takes a minute on a stalled signal.
  const lastUid = phoneStorage.read(LAST_UID);
  if (typeof lastUid === 'string') void become(lastUid);
  const stop = onAuthStateChanged(services.firebase.auth, (user) => void become(user?.uid ?? null));

  return () => {
    stop();
    current = null;
    moveTo({ status: 'starting' });
  };
}
