import {
  type DocumentData,
  type DocumentSnapshot,
  FieldValue,
  type QuerySnapshot,
} from 'firebase-admin/firestore';

import {
  type CollectionName,
  type DocumentOf,
  isMirrored,
  parseDocument,
} from '@/domain/collections';

export function readOne<Name extends CollectionName>(
  collection: Name,
  snapshot: DocumentSnapshot,
): DocumentOf<Name> | null {
  const fields = snapshot.data();
  return fields ? parseDocument(collection, snapshot.id, fields) : null;
}

export function readAll<Name extends CollectionName>(
  collection: Name,
  snapshot: QuerySnapshot,
): DocumentOf<Name>[] {
  return snapshot.docs.map((found) => parseDocument(collection, found.id, found.data()));
}

/** The fields to write for a whole or partial document. */
export function storedFields<Name extends CollectionName>(
  collection: Name,
  document: Partial<DocumentOf<Name>>,
): DocumentData {
  const { id: _id, ...fields } = document;
  return isMirrored(collection) ? { ...fields, updatedAt: FieldValue.serverTimestamp() } : fields;
}
