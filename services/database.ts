import {
  collection,
  deleteDoc,
  doc,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  type Query,
  query,
  type QueryConstraint,
  type QuerySnapshot,
  serverTimestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import {
  type CollectionName,
  type DocumentOf,
  isMirrored,
  parseDocument,
} from '@/domain/collections';

import { requireConnection, whileServerAnswers, withPatience } from './connection';
import type { ReportError } from './types';

export type Watcher<Value> = { next: (value: Value) => void; error: (error: Error) => void };

/**
 * Typed Firestore. Offline, the SDK answers from its empty memory as if nothing existed,
 * so every read here comes from the server or fails.
 */
export class Database {
  constructor(
    readonly db: Firestore,
    private readonly reportError: ReportError,
  ) {}

  async get<Name extends CollectionName>(name: Name, id: string): Promise<DocumentOf<Name> | null> {
    return readOne(name, await online(() => getDocFromServer(doc(this.db, name, id))));
  }

  async list<Name extends CollectionName>(
    name: Name,
    constraints: QueryConstraint[],
  ): Promise<DocumentOf<Name>[]> {
    return this.readAll(name, await this.fetch(name, constraints));
  }

  /** Waits for as long as the server answers: a coursebook can take minutes on a weak signal. */
  async fetch(path: string, constraints: QueryConstraint[]): Promise<QuerySnapshot> {
    requireConnection();
    const wanted = this.query(path, constraints);
    // A count is a request of its own, so it does not queue behind the documents.
    const ping = (): Promise<unknown> => getCountFromServer(query(wanted, limit(1)));
    return whileServerAnswers(getDocsFromServer(wanted), ping);
  }

  async count(name: CollectionName, constraints: QueryConstraint[]): Promise<number> {
    const counted = await online(() => getCountFromServer(this.query(name, constraints)));
    return counted.data().count;
  }

  watchOne<Name extends CollectionName>(
    name: Name,
    id: string,
    watcher: Watcher<DocumentOf<Name> | null>,
  ): () => void {
    return onSnapshot(
      doc(this.db, name, id),
      { includeMetadataChanges: true },
      {
        next: (snapshot) => {
          if (!snapshot.metadata.fromCache) watcher.next(readOne(name, snapshot));
        },
        error: watcher.error,
      },
    );
  }

  watchList<Name extends CollectionName>(
    name: Name,
    constraints: QueryConstraint[],
    watcher: Watcher<DocumentOf<Name>[]>,
  ): () => void {
    return onSnapshot(
      this.query(name, constraints),
      { includeMetadataChanges: true },
      {
        next: (snapshot) => {
          if (!snapshot.metadata.fromCache) watcher.next(this.readAll(name, snapshot));
        },
        error: watcher.error,
      },
    );
  }

  /** Creates or replaces the documents, all or none. */
  save<Name extends CollectionName>(name: Name, ...documents: DocumentOf<Name>[]): Promise<void> {
    const batch = writeBatch(this.db);
    for (const { id, ...fields } of documents)
      batch.set(doc(this.db, name, id), stamped(name, fields));
    return online(() => batch.commit());
  }

  update<Name extends CollectionName>(
    name: Name,
    id: string,
    fields: Partial<Omit<DocumentOf<Name>, 'id'>>,
  ): Promise<void> {
    return online(() => updateDoc(doc(this.db, name, id), stamped(name, fields)));
  }

  remove(name: CollectionName, id: string): Promise<void> {
    const target = doc(this.db, name, id);
    if (isMirrored(name)) return online(() => updateDoc(target, stamped(name, { deleted: true })));
    return online(() => deleteDoc(target));
  }

  query(path: string, constraints: QueryConstraint[]): Query {
    return query(collection(this.db, path), ...constraints);
  }

  /** One malformed document is reported, and does not take its whole list down. */
  readAll<Name extends CollectionName>(
    name: Name,
    snapshot: Pick<QuerySnapshot, 'docs'>,
  ): DocumentOf<Name>[] {
    return snapshot.docs.flatMap((found) => {
      try {
        // A write of this phone's shows before the server has stamped it.
        return [parseDocument(name, found.id, found.data({ serverTimestamps: 'estimate' }))];
      } catch (error) {
        this.reportError(error);
        return [];
      }
    });
  }
}

function readOne<Name extends CollectionName>(
  name: Name,
  snapshot: DocumentSnapshot,
): DocumentOf<Name> | null {
  return snapshot.exists() ? parseDocument(name, snapshot.id, snapshot.data()) : null;
}

function stamped(name: CollectionName, fields: DocumentData): DocumentData {
  return isMirrored(name) ? { ...fields, updatedAt: serverTimestamp() } : fields;
}

async function online<Result>(request: () => Promise<Result>): Promise<Result> {
  requireConnection();
  return withPatience(request());
}
