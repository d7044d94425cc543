import { useEffect } from 'react';

import { useSession } from '@/contexts/session';
import type { ClipCollection } from '@/domain/documents/practice';
import { useOnline } from '@/hooks/useOnline';

import { useLevelItems } from './useLevelItems';

/** Downloads the audio of the learner's level ahead of need, whenever there is a signal. */
export function useKeepClips(collection: ClipCollection): void {
  const { media } = useSession();
  const online = useOnline();
  const items = useLevelItems(collection).data;

  useEffect(() => {
    if (online && items) void media.keepAhead(items.map(({ audioUrl }) => audioUrl));
  }, [items, media, online]);
}
