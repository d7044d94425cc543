import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import type { User } from '@/domain/documents/people';

import { readOne } from '../documents';

export function learnersOf(db: Firestore, classId: string): Query {
  return db.collection('users').where('classId', '==', classId).where('role', '==', 'learner');
}

export function classesOf(db: Firestore, teacherId: string): Query {
  return db.collection('classes').where('teacherId', '==', teacherId);
}

export async function hasLearners(
  db: Firestore,
  transaction: Transaction,
  teacherId: string,
): Promise<boolean> {
  const classes = await transaction.get(classesOf(db, teacherId));
  const firstLearners = await Promise.all(
    classes.docs.map(({ id }) => transaction.get(learnersOf(db, id).limit(1))),
  );
  return firstLearners.some((found) => !found.empty);
}

/** Each once, without those who have deleted their account since the teacher's list was drawn. */
export async function readUsers(
  db: Firestore,
  transaction: Transaction,
  userIds: string[],
): Promise<User[]> {
  const refs = [...new Set(userIds)].map((id) => db.collection('users').doc(id));
  const snapshots = await transaction.getAll(...refs);
  return snapshots.flatMap((snapshot) => readOne('users', snapshot) ?? []);
}
