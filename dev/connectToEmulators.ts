import { initializeApp } from 'firebase/app';
import {
  type Auth,
  connectAuthEmulator,
  GoogleAuthProvider,
  initializeAuth,
  type Persistence,
  signInWithCredential,
} from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/callables';
import { openFirestore } from '@/services/openFirestore';
import type { FirebaseConnection } from '@/services/types';

import { type Account, googleIdToken } from './accounts';
import { type Backend, PROJECT_ID } from './backend';

export function connectToEmulators(
  { host, ports }: Backend,
  persistence: Persistence,
): FirebaseConnection {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo' });
  const auth = initializeAuth(app, { persistence });
  const db = openFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);

  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return { auth, db, functions };
}

export async function signInAs(auth: Auth, account: Account): Promise<void> {
  await signInWithCredential(auth, GoogleAuthProvider.credential(googleIdToken(account)));
}
