import { useSession } from '@/contexts/session';
import type { CollectionName, DocumentOf } from '@/domain/collections';
import { refusalOf } from '@/services/errors';

type Paths = (string | null)[];

export type SavedFiles = {
  paths: Paths;
  /** As the server has them now. Null if the document has been deleted. */
  fetchPaths: () => Promise<Paths | null>;
};

/** The files of a document that is being edited. Undefined for a new one. */
export function useSavedFiles<Name extends CollectionName>(
  collection: Name,
  saved: DocumentOf<Name> | null | undefined,
  pathsOf: (document: DocumentOf<Name>) => Paths,
): SavedFiles | undefined {
  const { database } = useSession();
  if (!saved) return undefined;
  const { id } = saved;

  async function fetchPaths(): Promise<Paths | null> {
    const latest = await database.get(collection, id).catch((error: unknown) => {
      // The rules cannot tell whose a document was once it is gone, so they refuse the read.
      if (refusalOf(error) !== 'notAllowed') throw error;
    });
    const isGone = !latest || ('deleted' in latest && latest.deleted);
    return isGone ? null : pathsOf(latest);
  }

  return { paths: pathsOf(saved), fetchPaths };
}
