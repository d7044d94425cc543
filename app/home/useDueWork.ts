import { where } from 'firebase/firestore';

import { useClass, useClasses } from '@/contexts/classes';
import { addDays } from '@/domain/classTime';
import type { Day } from '@/domain/fields';
import { derived, type Loadable } from '@/hooks/loadable';
import { useFetched } from '@/hooks/useFetched';
import { useMirror } from '@/hooks/useMirror';

const DAYS_SHOWN_AFTER_DUE = 2;
const MOST_SHOWN = 6;

export type DueWork = { id: string; title: string; dueOn: Day } & (
  { kind: 'study' } | { kind: 'video'; lessonId: string }
);

/** The chosen class's open assignments of both kinds, soonest first. */
export function useDueWork(): Loadable<DueWork[]> {
  const classId = useClass().id;
  const { today } = useClasses();
  const study = useMirror('studyAssignments', { classId });
  const videos = useMirror('videoAssignments', { classId });
  const lessons = useMirror('lessons', { classId });
  const sources = [study, videos, lessons];
  if (!study.data || !videos.data || !lessons.data) return derived<DueWork[]>(sources, undefined);

  const titles = new Map(lessons.data.map(({ id, title }) => [id, title]));
  const toStudy = study.data
    .filter(({ status }) => status === 'published')
    .map(({ id, title, dueOn }): DueWork => ({ kind: 'study', id, title, dueOn }));
  const toWatch = videos.data.flatMap(({ id, lessonId, assignedOn, dueOn }): DueWork[] => {
    const title = titles.get(lessonId);
    return title && assignedOn <= today ? [{ kind: 'video', id, lessonId, title, dueOn }] : [];
  });

  const shown = [...toStudy, ...toWatch]
    .filter(({ dueOn }) => addDays(dueOn, DAYS_SHOWN_AFTER_DUE) >= today)
    .sort((first, second) => Date.parse(first.dueOn) - Date.parse(second.dueOn))
    .slice(0, MOST_SHOWN);
  return derived(sources, shown);
}

/** How many learners have submitted it, or watched it. */
export function useFinishedCount(work: DueWork): number | undefined {
  const classId = useClass().id;
  const collection = work.kind === 'study' ? 'submissions' : 'lessonProgress';
  const finished =
    work.kind === 'study'
      ? [where('assignmentId', '==', work.id), where('state', '==', 'submitted')]
      : [where('lessonId', '==', work.lessonId), where('watched', '==', true)];
  return useFetched([collection, 'countFinished', work.id], (database) =>
    database.count(collection, [where('classId', '==', classId), ...finished]),
  ).data;
}
