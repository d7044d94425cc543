import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

/** A note, holding `path`, for each file that lost its message to someone else's deletion. */
export function orphanedFiles(db: Firestore): CollectionReference {
  return db.collection('orphanedFiles');
}
