import type { Firestore } from 'firebase-admin/firestore';

import type { CollectionName, DocumentOf } from '@/domain/collections';

import { storedFields } from '../../documents';
import { classesOf } from '../roster';
import { deleteAll } from './deleteAll';

const CLASS_CONTENT: CollectionName[] = [
  'lessons',
  'videoAssignments',
  'studyAssignments',
  'questions',
  'submissions',
  'sentences',
  'motivationMessages',
  'motivationDeliveries',
];

const REMOVED = 'removed';

/** Phones across the school hold copies, so each leaves a marker that no longer names its owner. */
async function withdrawShared<Name extends CollectionName>(
  db: Firestore,
  collection: Name,
  ownerId: string,
  withoutFile: Partial<DocumentOf<Name>>,
): Promise<void> {
  const marker = { ...storedFields(collection, withoutFile), ownerId: REMOVED, deleted: true };
  const owned = await db.collection(collection).where('ownerId', '==', ownerId).select().get();
  await Promise.all(owned.docs.map(({ ref }) => ref.update(marker)));
}

export async function eraseTeaching(db: Firestore, uid: string): Promise<void> {
  for (const { id, ref } of (await classesOf(db, uid).get()).docs) {
    await Promise.all(
      CLASS_CONTENT.map((name) => deleteAll(db.collection(name).where('classId', '==', id))),
    );
    // The id stays taken: whoever made a class under it could read its former learners' records.
    await ref.update({ name: REMOVED, teacherId: REMOVED });
  }
  await withdrawShared(db, 'musicTracks', uid, { url: REMOVED });
  await withdrawShared(db, 'listeningItems', uid, { audioUrl: REMOVED });
  await withdrawShared(db, 'dictationItems', uid, { audioUrl: REMOVED });
}
