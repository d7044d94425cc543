import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { LOOPBACK, PROJECT_ID } from '@/dev/backend';
import { addDays, classDay, DEFAULT_TIME_ZONE } from '@/domain/classTime';
import { type CollectionName, type DocumentOf, parseDocument } from '@/domain/collections';
import { readAll, readOne, storedFields } from '@/functions/src/documents';

if (!process.env.SAYFA_PORTS) {
  throw new Error('These tests need the emulators: start them with `npm run test:LAYER`.');
}

// Each worker has emulators of its own. Playwright counts its workers from 0, and Jest from 1.
const worker = process.env.TEST_PARALLEL_INDEX ?? Number(process.env.JEST_WORKER_ID ?? 1) - 1;

export const backend = { host: LOOPBACK, ports: JSON.parse(process.env.SAYFA_PORTS)[worker] };
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${backend.ports.auth}`;
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${backend.ports.firestore}`;

const app = initializeApp({ projectId: PROJECT_ID });
export const db = getFirestore(app);
export const auth = getAuth(app);

/** The emulator slows with every document, and with every listener that a closed app left in it. */
export async function emptyDatabase() {
  const database = `emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/${database}`, { method: 'DELETE' });
}

export function freshId(): string {
  return randomUUID();
}

/** A day in class time: 0 is today, 1 tomorrow, -1 yesterday. */
export function daysFromToday(days: number) {
  return addDays(classDay(Date.now(), DEFAULT_TIME_ZONE), days);
}

/** Writes a whole document as the server would, past the security rules. */
export async function save<Name extends CollectionName>(name: Name, document: DocumentOf<Name>) {
  const checked = parseDocument(name, document.id, document);
  await db.collection(name).doc(document.id).set(storedFields(name, checked));
  return checked;
}

export async function read<Name extends CollectionName>(name: Name, id: string) {
  return readOne(name, await db.collection(name).doc(id).get());
}

export async function readWhere<Name extends CollectionName>(
  name: Name,
  field: keyof DocumentOf<Name> & string,
  value: unknown,
) {
  return readAll(name, await db.collectionGroup(name).where(field, '==', value).get());
}
