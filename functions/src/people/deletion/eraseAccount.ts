import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { CollectionName } from '@/domain/collections';

import { findLogin } from '../logins';
import { deleteAll } from './deleteAll';
import { eraseChat } from './eraseChat';
import { eraseTeaching } from './eraseTeaching';

const LEARNER_RECORDS: CollectionName[] = [
  'lessonProgress',
  'submissions',
  'gameAnswers',
  'wrongWords',
  'practiceResults',
  'coinEvents',
  'motivationMessages',
  'motivationDeliveries',
];

/** Safe to repeat. It looks for the records of every role, since a person's role can change. */
export async function eraseAccount(db: Firestore, auth: Auth, uid: string): Promise<void> {
  await Promise.all(
    LEARNER_RECORDS.map((name) => deleteAll(db.collection(name).where('userId', '==', uid))),
  );
  await eraseChat(db, uid);
  await eraseTeaching(db, uid);
  if (await findLogin(auth, { uid })) await auth.deleteUser(uid);
}
