import type { Firestore, Query } from 'firebase-admin/firestore';

export function learnersOf(db: Firestore, classId: string): Query {
  return db.collection('users').where('classId', '==', classId).where('role', '==', 'learner');
}
