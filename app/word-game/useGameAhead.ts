import { useEffect, useRef } from 'react';

import { useSession, useUser } from '@/contexts/session';
import type { Sentence } from '@/domain/documents/wordGame';
import { offlineSentences, picturesOf } from '@/domain/word-game/offlineSentences';
import type { Loadable } from '@/hooks/loadable';
import { useOnline } from '@/hooks/useOnline';

import { useTracks } from './music/useTracks';

/** Fetches what later rounds need, so that they start with no request and work with no signal. */
export function useGameAhead({ data: available, refetch }: Loadable<Sentence[]>): void {
  const { media } = useSession();
  const { currentPage } = useUser();
  const online = useOnline();
  const checkedPage = useRef(currentPage);
  useTracks();

  // A teacher often adds a page's sentences just before she moves the class on to it.
  useEffect(() => {
    if (checkedPage.current !== currentPage) void refetch();
    checkedPage.current = currentPage;
  }, [currentPage, refetch]);

  useEffect(() => {
    if (online && available) void media.keepAhead(picturesOf(offlineSentences(available)));
  }, [online, available, media]);
}
