import { useSession } from '@/contexts/session';
import type { DocumentOf } from '@/domain/collections';
import type { ClipCollection } from '@/domain/documents/practice';
import type { Loadable } from '@/hooks/loadable';
import { useMirror } from '@/hooks/useMirror';

export function useOwnClips<Name extends ClipCollection>(
  collection: Name,
): Loadable<DocumentOf<Name>[]> {
  return useMirror(collection, { ownerId: useSession().uid });
}
