import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';

import type { Action } from '@/domain/actions';
import type { FindStored, Sender } from '@/domain/sync/batch';
import { contentNeeded, type DocumentPath, recordsNeeded } from '@/domain/sync/documentsNeeded';

import { readOne } from '../documents';

async function readPaths(
  db: Firestore,
  paths: DocumentPath[],
  reader: Pick<Firestore, 'getAll'> = db,
): Promise<DocumentSnapshot[]> {
  if (paths.length === 0) return [];
  return reader.getAll(...[...new Set(paths)].map((path) => db.doc(path)));
}

/**
 * Reads all that the actions need in two requests. Only the learner's own records are read inside
 * the transaction: a lock on content would hold up the teacher's edits and the rest of the class.
 */
export async function readStored(
  db: Firestore,
  transaction: Transaction,
  actions: Action[],
  sender: Sender,
): Promise<FindStored> {
  const recordPaths = actions.flatMap((action) => recordsNeeded(action, sender));
  const [content, records] = await Promise.all([
    readPaths(db, actions.map(contentNeeded)),
    readPaths(db, recordPaths, transaction),
  ]);
  const snapshots = new Map([...content, ...records].map((found) => [found.ref.path, found]));

  return (collection, id) => {
    const snapshot = snapshots.get(`${collection}/${id}`);
    if (!snapshot) throw new Error(`${collection}/${id} is needed, but was not read.`);
    return readOne(collection, snapshot);
  };
}
