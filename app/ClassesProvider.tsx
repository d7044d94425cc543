import { where } from 'firebase/firestore';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { z } from 'zod/v3';

import { ClassesContext } from '@/contexts/classes';
import { type SignedInUser, useUser } from '@/contexts/session';
import { classDay, DEFAULT_TIME_ZONE } from '@/domain/classTime';
import type { SchoolClass } from '@/domain/documents/people';
import { compareNames } from '@/domain/names';
import { useClock } from '@/hooks/useClock';
import { useLive } from '@/hooks/useLive';
import { useStored } from '@/hooks/useStored';
import type { Database, Watcher } from '@/services/database';

import { AccountLoading } from './sign-in/AccountLoading';

export function ClassesProvider({ children }: { children: ReactNode }): ReactElement {
  const user = useUser();
  const classes = useLive<SchoolClass[]>(
    ['classes', user.role, user.classId],
    (database, watcher) => watchClasses(database, user, watcher),
    { keep: true },
  );
  const [chosenId, choose] = useStored('chosenClass', z.string(), '');

  const all = classes.data;
  const current = all?.find(({ id }) => id === chosenId) ?? all?.[0] ?? null;

  // Kept as her choice, or a class that is added or renamed could take its place under an open form.
  useEffect(() => {
    if (user.role === 'teacher' && current && chosenId === '') choose(current.id);
  }, [choose, chosenId, current, user.role]);

  const timeZone = current?.timeZone ?? DEFAULT_TIME_ZONE;
  const today = useClock((now) => classDay(now, timeZone));
  const value = useMemo(
    () => all && { all, current, choose, timeZone, today },
    [all, current, choose, timeZone, today],
  );

  if (!value) return <AccountLoading from={classes} />;
  return <ClassesContext value={value}>{children}</ClassesContext>;
}

function watchClasses(
  database: Database,
  user: SignedInUser,
  { next, error }: Watcher<SchoolClass[]>,
): (() => void) | void {
  if (user.role === 'teacher') {
    return database.watchList('classes', [where('teacherId', '==', user.id)], {
      error,
      next: (found) => next(found.sort((first, second) => compareNames(first.name, second.name))),
    });
  }
  if (!user.classId) return next([]);
  return database.watchOne('classes', user.classId, {
    error,
    next: (found) => next(found ? [found] : []),
  });
}
