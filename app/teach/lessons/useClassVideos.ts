import { useMemo } from 'react';

import { useClass } from '@/contexts/classes';
import type { Lesson } from '@/domain/documents/videos';
import { type AssignedLesson, assignedLessons } from '@/domain/videos/tracking';
import { derived, type Loadable } from '@/hooks/loadable';
import { useMirror } from '@/hooks/useMirror';

export type ClassVideos = { lessons: Lesson[]; assigned: AssignedLesson[] };

/** The chosen class's lessons and video assignments, the latest first. */
export function useClassVideos(): Loadable<ClassVideos> {
  const classId = useClass().id;
  const lessons = useMirror('lessons', { classId });
  const assignments = useMirror('videoAssignments', { classId });
  const videos = useMemo(() => {
    if (!lessons.data || !assignments.data) return undefined;
    return {
      lessons: [...lessons.data].sort((first, second) => second.publishedAt - first.publishedAt),
      assigned: assignedLessons(lessons.data, assignments.data),
    };
  }, [lessons.data, assignments.data]);
  return derived([lessons, assignments], videos);
}
