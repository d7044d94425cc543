import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useClass, useClasses } from '@/contexts/classes';
import { useSession } from '@/contexts/session';
import { mondayOf } from '@/domain/classTime';
import type { Score } from '@/domain/coins/leaderboard';
import type { Loadable } from '@/hooks/loadable';
import { cacheKeyOf, type DataKey, useFetched } from '@/hooks/useFetched';

import { type Board, fetchPlace, fetchScores, type Place, SCORES_IN_PAGE } from './boardQueries';

export const PERIODS = ['week', 'allTime'] as const;
export type Period = (typeof PERIODS)[number];

function useBoard(period: Period): Board {
  const { today } = useClasses();
  return { classId: useClass().id, week: period === 'week' ? mondayOf(today) : null };
}

/** Null for the teacher, who has no row. */
export function useOwnPlace(period: Period): Loadable<Place | null> {
  const { uid } = useSession();
  const board = useBoard(period);
  return useFetched(
    ['leaderboard', 'place', board.classId, board.week],
    (database) => fetchPlace(database, board, uid),
    { keep: true },
  );
}

type Scores = Loadable<Score[]> & {
  /** The page after those loaded, if there is one. It has no data, as it then joins the list. */
  nextPage: Loadable<never> | undefined;
};

/** The ranking, a page at a time. The phone keeps the first page. */
export function useScores(period: Period): Scores {
  const { database, storage } = useSession();
  const board = useBoard(period);
  const key: DataKey = ['leaderboard', 'scores', board.classId, board.week];

  const { data, error, refetch, fetchNextPage, hasNextPage, isFetching } = useInfiniteQuery({
    queryKey: key,
    queryFn: async ({ pageParam }: { pageParam: Score | null }) => {
      const page = await fetchScores(database, board, pageParam);
      if (!pageParam) void storage.writeCache({ [cacheKeyOf(key)]: page });
      return page;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page[SCORES_IN_PAGE - 1],
    initialData: () => {
      const kept = storage.readCache<Score[]>(cacheKeyOf(key));
      return kept && { pages: [kept], pageParams: [null] };
    },
    initialDataUpdatedAt: 0,
    // Otherwise the next visit would fetch again every page that this one scrolled through.
    gcTime: 0,
  });

  async function loadMore(): Promise<void> {
    // The next page must follow the fresh first page, not the one that the phone kept.
    if (isFetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  const scores = useMemo(() => data?.pages.flat(), [data]);
  const nextPage = { data: undefined, error: isFetching ? null : error, refetch: loadMore };
  return { data: scores, error, refetch, nextPage: hasNextPage ? nextPage : undefined };
}

export function useRankFollowsCoins(): void {
  const { outbox, queryClient } = useSession();
  useEffect(
    () =>
      outbox.state.subscribe((now, before) => {
        if (now.confirmedCoins === before.confirmedCoins) return;
        void queryClient.invalidateQueries({ queryKey: ['leaderboard'] });
      }),
    [outbox, queryClient],
  );
}
