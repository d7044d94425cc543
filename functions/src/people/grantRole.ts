import type { Auth, UserRecord } from 'firebase-admin/auth';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Role, User } from '@/domain/documents/people';
import type { Instant } from '@/domain/fields';
import { LIMITS } from '@/domain/limits';
import { newLearner } from '@/domain/people/newLearner';
import { placement } from '@/domain/people/placement';

import { readOne, storedFields } from '../documents';
import { accountDeletions } from './deletion/accountDeletions';
import { findLogin } from './logins';
import { moveProgress } from './moveProgress';
import { hasLearners } from './roster';
import { saveLearner } from './saveLearner';

type Grant = { email: string; role: Role; now: Instant };

/** Someone who has not given their name yet starts with their provider's, and can change it. */
function userFromLogin(login: UserRecord, { email, now }: Grant): User {
  const name = login.displayName?.trim() || email.replace(/@.*/, '');
  return newLearner({
    id: login.uid,
    email: login.email ?? email,
    displayName: name.slice(0, LIMITS.nameCharacters),
    level: 'A1',
    language: 'tr',
    createdAt: now,
  });
}

async function saveStaff(db: Firestore, transaction: Transaction, user: User): Promise<void> {
  const row = await transaction.get(db.collection('leaderboard').doc(user.id));
  const outOfClass = { ...user, ...placement(user, null) };
  transaction.set(db.collection('users').doc(user.id), storedFields('users', outOfClass));
  if (row.exists) transaction.update(row.ref, { classId: null });
  await moveProgress(db, transaction, [user.id], null);
}

/** For the operator's script alone: no Cloud Function changes a role. */
export async function grantRole(db: Firestore, auth: Auth, grant: Grant): Promise<void> {
  const { email, role } = grant;
  const login = await findLogin(auth, { email: email.toLowerCase() });
  if (!login) throw new Error(`Nobody has signed in as ${email}. Ask them to sign in once first.`);

  await db.runTransaction(async (transaction) => {
    const deletion = await transaction.get(accountDeletions(db).doc(login.uid));
    if (deletion.exists) throw new Error(`The account of ${email} is being deleted.`);
    if (role !== 'teacher' && (await hasLearners(db, transaction, login.uid))) {
      throw new Error(`${email} still teaches learners. They must be moved first.`);
    }
    const saved = readOne('users', await transaction.get(db.collection('users').doc(login.uid)));
    const user = { ...(saved ?? userFromLogin(login, grant)), role };
    const save = role === 'learner' ? saveLearner : saveStaff;
    await save(db, transaction, user);
  });
}
