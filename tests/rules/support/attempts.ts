import { randomUUID } from 'node:crypto';

import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';

import type { CollectionName } from '@/domain/collections';

import { collectionPath, sample, samplePath, stamped } from './samples';
import { databaseOf, PEOPLE, type Person, store } from './school';

/** Only a refusal by the rules counts as "no". Any other failure fails the test. */
export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

export async function whoCan(attempt: (person: Person) => Promise<boolean>) {
  const allowed = [];
  for (const person of PEOPLE) {
    if (await attempt(person)) allowed.push(person);
  }
  return allowed;
}

export function canGet(person: Person, path: string) {
  return isAllowed(getDoc(doc(databaseOf(person), path)));
}

export function queryAs(person: Person, path: string, equal: object) {
  const filters = Object.entries(equal).map(([field, value]) =>
    where(field, Array.isArray(value) ? 'in' : '==', value),
  );
  return query(collection(databaseOf(person), path), ...filters);
}

export function canList(person: Person, path: string, equal = {}) {
  return isAllowed(getDocs(queryAs(person, path, equal)));
}

export function canSet(person: Person, path: string, fields: object) {
  return isAllowed(setDoc(doc(databaseOf(person), path), fields));
}

/** Tries to add a valid document in the person's own name, but for `differences`. */
export function canCreate(person: Person, name: CollectionName, differences = {}) {
  const path = `${collectionPath(name)}/${randomUUID()}`;
  return canSet(person, path, { ...sample(name, person), ...differences });
}

async function tryOnSample(person: Person, name: CollectionName, write) {
  const allowed = await isAllowed(write(doc(databaseOf(person), samplePath(name))));
  if (allowed) await store({ [samplePath(name)]: sample(name) });
  return allowed;
}

/** Tries to change the collection's sample, and puts the sample back afterwards. */
export function canUpdate(person: Person, name: CollectionName, changes: object) {
  return tryOnSample(person, name, (reference) => updateDoc(reference, stamped(name, changes)));
}

/** Tries to delete the collection's sample, and puts the sample back afterwards. */
export function canDelete(person: Person, name: CollectionName) {
  return tryOnSample(person, name, deleteDoc);
}
