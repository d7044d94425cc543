import {
  limit,
  onSnapshot,
  orderBy,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  startAfter,
} from 'firebase/firestore';

import { PAGE_SIZE, type Pages, type Ranked, withNewest, withOlder } from '@/domain/chat/pages';
import type { CollectionName, DocumentOf } from '@/domain/collections';

import { withPatience } from '../connection';
import type { Database, Watcher } from '../database';
import { NoConnectionError } from '../errors';

export type PagedQuery<Name extends CollectionName> = {
  name: Name;
  path: string;
  filters: QueryConstraint[];
  newestBy: keyof DocumentOf<Name> & string;
};

export type PagedList = { loadOlder: () => Promise<void>; stop: () => void };

type Found = Ranked & { snapshot: QueryDocumentSnapshot };

/** Follows the newest page live, and fetches each older page once. */
export function watchPages<Name extends CollectionName>(
  database: Database,
  { name, path, filters, newestBy }: PagedQuery<Name>,
  watcher: Watcher<Pages<DocumentOf<Name>>>,
): PagedList {
  const onePage = [...filters, orderBy(newestBy, 'desc'), limit(PAGE_SIZE)];
  let known: Pages<Found> = { items: [], hasOlder: false };

  function foundIn({ docs }: QuerySnapshot): Found[] {
    return docs.map((snapshot) => ({
      id: snapshot.id,
      rank: snapshot.get(newestBy)?.valueOf(),
      snapshot,
    }));
  }

  function show(pages: Pages<Found>): void {
    known = pages;
    const docs = pages.items.map(({ snapshot }) => snapshot);
    watcher.next({ ...pages, items: database.readAll(name, { docs }) });
  }

  const stopListening = onSnapshot(
    database.query(path, onePage),
    { includeMetadataChanges: true },
    (page) => {
      if (!page.metadata.fromCache) show(withNewest(known, foundIn(page)));
    },
    watcher.error,
  );

  async function loadOlder(): Promise<void> {
    const oldest = known.items.at(-1);
    // What shows is then the phone's own copy: the server has not answered yet.
    if (!oldest) throw new NoConnectionError();
    const page = await withPatience(
      database.fetch(path, [...onePage, startAfter(oldest.snapshot)]),
    );
    if (known.items.at(-1)?.id === oldest.id) show(withOlder(known, foundIn(page)));
  }

  function stop(): void {
    stopListening();
    known = { items: [], hasOlder: false };
  }

  return { loadOlder, stop };
}
