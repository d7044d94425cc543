import { useMemo } from 'react';

import { useUser } from '@/contexts/session';
import type { DocumentOf } from '@/domain/collections';
import type { ClipCollection } from '@/domain/documents/practice';
import { derived, type Loadable } from '@/hooks/loadable';
import { useMirror } from '@/hooks/useMirror';

/** Every level is mirrored: a mirror of one would never hear of an item moved to another. */
export function useLevelItems<Name extends ClipCollection>(
  collection: Name,
): Loadable<DocumentOf<Name>[]> {
  const { level } = useUser();
  const all = useMirror(collection, {});
  const atLevel = useMemo(
    () => all.data?.filter((item) => item.level === level),
    [all.data, level],
  );
  return derived([all], atLevel);
}
