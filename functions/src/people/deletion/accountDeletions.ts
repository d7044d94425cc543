import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

/** A note under the person's uid, holding `requestedAt`, until nothing of theirs is left. */
export function accountDeletions(db: Firestore): CollectionReference {
  return db.collection('accountDeletions');
}
