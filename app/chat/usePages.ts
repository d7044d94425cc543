import { useRef } from 'react';

import { useServices } from '@/contexts/services';
import type { Pages } from '@/domain/chat/pages';
import type { CollectionName, DocumentOf } from '@/domain/collections';
import type { Loadable } from '@/hooks/loadable';
import { useShowError } from '@/hooks/useErrors';
import type { KeepOption } from '@/hooks/useFetched';
import { useLive } from '@/hooks/useLive';
import { useTask } from '@/hooks/useTask';
import { type PagedList, type PagedQuery, watchPages } from '@/services/chat/pagedList';

export type Older = { exists: boolean; busy: boolean; load: (by: 'scroll' | 'tap') => void };
export type Paged<Item> = Loadable<Item[]> & { older: Older };

/** A live list, newest first, that grows a page at a time. */
export function usePages<Name extends CollectionName>(
  query: PagedQuery<Name>,
  options: KeepOption,
): Paged<DocumentOf<Name>> {
  const { reportError } = useServices();
  const showError = useShowError();
  const list = useRef<PagedList | null>(null);
  const pages = useLive<Pages<DocumentOf<Name>>>(
    [query.name, 'pages', query.path],
    (database, watcher) => {
      list.current = watchPages(database, query, watcher);
      return list.current.stop;
    },
    options,
  );

  const exists = pages.data?.hasOlder ?? false;
  const { run, busy } = useTask(async (by: 'scroll' | 'tap') => {
    if (exists) await list.current?.loadOlder().catch(by === 'tap' ? showError : reportError);
  });

  return { ...pages, data: pages.data?.items, older: { exists, busy, load: run } };
}
