import { useEffect } from 'react';

import { useSession, useUser } from '@/contexts/session';
import type { ClipCollection } from '@/domain/documents/practice';
import { useMirror } from '@/hooks/useMirror';
import { useOnline } from '@/hooks/useOnline';

/** Downloads the audio of the learner's level ahead of need, whenever there is a signal. */
export function useKeepClips(collection: ClipCollection): void {
  const { media } = useSession();
  const online = useOnline();
  const items = useMirror(collection, { level: useUser().level }).data;

  useEffect(() => {
    if (online && items) void media.keepAhead(items.map(({ audioUrl }) => audioUrl));
  }, [items, media, online]);
}
