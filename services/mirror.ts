import { orderBy, type QueryConstraint, Timestamp, where } from 'firebase/firestore';

import type { DocumentOf, MirroredName } from '@/domain/collections';

import type { Database } from './database';
import type { Storage } from './storage';

/**
 * Field values to match; a list matches any of its values. A document must never stop matching,
 * or the phone would keep it as it last was.
 */
export type Filters = Record<string, string | string[]>;

type Cursor = { seconds: number; nanoseconds: number };

/** The phone's copy of a query's documents, complete up to `cursor`. */
export type Copy<Name extends MirroredName> = {
  documents: DocumentOf<Name>[];
  cursor: Cursor | null;
};

type Header = { cursor: Cursor | null; size: number };

// A copy is spread over several keys, so that none is large and a change rewrites little.
const SHELVES = Array.from({ length: 16 }, (_, shelf) => shelf);

function shelfOf(id: string): number {
  let sum = 0;
  for (const letter of id.slice(-4)) sum += letter.charCodeAt(0);
  return sum % SHELVES.length;
}

function isDeleted(document: object): boolean {
  return 'deleted' in document && document.deleted === true;
}

/** Keeps a query's documents on the phone, and asks the server only for what has changed. */
export class Mirror<Name extends MirroredName> {
  readonly key: string;

  constructor(
    private readonly database: Database,
    private readonly storage: Storage,
    private readonly name: Name,
    private readonly filters: Filters,
  ) {
    this.key = ['mirror', name, ...Object.entries(filters).flat()].join('/');
  }

  /** Nothing, unless every document of the copy is there. */
  stored(): Copy<Name> | undefined {
    const header = this.storage.readCache<Header>(this.key);
    if (!header) return undefined;
    const documents = SHELVES.flatMap(
      (shelf) => this.storage.readCache<DocumentOf<Name>[]>(`${this.key}/${shelf}`) ?? [],
    );
    return documents.length === header.size ? { documents, cursor: header.cursor } : undefined;
  }

  /** Gives back `known` itself when nothing has changed. */
  async update(known: Copy<Name> | undefined): Promise<Copy<Name>> {
    const snapshot = await this.database.fetch(this.name, this.changesSince(known?.cursor ?? null));
    if (known && snapshot.empty) return known;

    const changedIds = new Set(snapshot.docs.map(({ id }) => id));
    const untouched = known?.documents.filter(({ id }) => !changedIds.has(id)) ?? [];
    const changed = this.database.readAll(this.name, snapshot).filter((found) => !isDeleted(found));
    const newest: Timestamp | undefined = snapshot.docs.at(-1)?.get('updatedAt');
    const copy = {
      documents: [...untouched, ...changed],
      cursor: newest ? { seconds: newest.seconds, nanoseconds: newest.nanoseconds } : null,
    };

    await this.store(copy, known && this.isStored(known) ? [...changedIds].map(shelfOf) : SHELVES);
    return copy;
  }

  /** False when another update has been stored meanwhile, or the stored copy was dropped. */
  private isStored({ cursor }: Copy<Name>): boolean {
    const header = this.storage.readCache<Header>(this.key);
    return JSON.stringify(header?.cursor) === JSON.stringify(cursor);
  }

  private changesSince(cursor: Cursor | null): QueryConstraint[] {
    const matches = Object.entries(this.filters).map(([field, value]) =>
      where(field, Array.isArray(value) ? 'in' : '==', value),
    );
    const since = new Timestamp(cursor?.seconds ?? 0, cursor?.nanoseconds ?? 0);
    return [...matches, where('updatedAt', '>', since), orderBy('updatedAt')];
  }

  private store({ documents, cursor }: Copy<Name>, changedShelves: number[]): Promise<void> {
    const shelves = new Map<number, DocumentOf<Name>[]>(changedShelves.map((shelf) => [shelf, []]));
    for (const document of documents) shelves.get(shelfOf(document.id))?.push(document);

    const values: Record<string, unknown> = {};
    for (const [shelf, contents] of shelves) values[`${this.key}/${shelf}`] = contents;
    // Last, so that a cursor is never on disk before the documents that it covers.
    values[this.key] = { cursor, size: documents.length } satisfies Header;
    return this.storage.writeCache(values);
  }
}
