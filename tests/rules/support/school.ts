import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore/lite';

import { COLLECTIONS, sample, samplePath } from './samples';

/** Each name is also that person's uid. `teacher` has class A, and `otherTeacher` class B. */
export const PEOPLE = [
  'learner',
  'classmate',
  'otherLearner',
  'waiting',
  'teacher',
  'otherTeacher',
  'support',
  'signedOut',
] as const;

/** A `newcomer` has signed in, but has no user document. */
export type Person = (typeof PEOPLE)[number] | 'newcomer';

// Test files run side by side, each in a project of its own.
const projectId = `demo-sayfa-rules-${process.env.JEST_WORKER_ID}`;

let environment: RulesTestEnvironment;
const databases = new Map();

/** The Lite SDK makes plain requests. The emulator sometimes garbles the full SDK's gRPC stream. */
function connect(name: string, mockUserToken?: string | { sub: string }) {
  if (!databases.has(name)) {
    const database = getFirestore(initializeApp({ projectId }, name));
    const { host, port } = environment.emulators.firestore;
    connectFirestoreEmulator(database, host, port, { mockUserToken });
    databases.set(name, database);
  }
  return databases.get(name);
}

export function databaseOf(person: Person) {
  return connect(person, person === 'signedOut' ? undefined : { sub: person });
}

/** Writes documents, by path, as the server does: past the rules. */
export function store(documents: Record<string, object>) {
  const database = connect('server', 'owner');
  const batch = writeBatch(database);
  for (const [path, fields] of Object.entries(documents)) batch.set(doc(database, path), fields);
  return batch.commit();
}

export function aUser(role: string, classId: string | null) {
  return { ...sample('users'), role, classId };
}

/** Leaves two classes, their people and one sample of every collection. */
export async function resetSchool() {
  await environment.clearFirestore();
  await store({
    ...Object.fromEntries(COLLECTIONS.map((name) => [samplePath(name), sample(name)])),
    'classes/classB': sample('classes', 'otherTeacher'),
    'users/classmate': aUser('learner', 'classA'),
    'users/otherLearner': aUser('learner', 'classB'),
    'users/waiting': aUser('learner', null),
    'users/teacher': aUser('teacher', null),
    'users/otherTeacher': aUser('teacher', null),
    'users/support': aUser('support', null),
  });
}

export async function openSchool() {
  // The SDK logs every refused write, and most writes here are meant to be refused.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await resetSchool();
}

export async function closeSchool() {
  await environment.cleanup();
}
