import { createContext, useContext } from 'react';

import type { SchoolClass } from '@/domain/documents/people';
import type { Day } from '@/domain/fields';

import { required } from './required';

export type Classes = {
  /** A learner's one class, or all of a teacher's. */
  all: SchoolClass[];
  current: SchoolClass | null;
  choose: (classId: string) => void;
  timeZone: string;
  /** In class time. It turns at midnight while the app is open. */
  today: Day;
};

export const ClassesContext = createContext<Classes | null>(null);

export function useClasses(): Classes {
  return required(useContext(ClassesContext), "the user's classes");
}

/** The learner's class, or the one that the teacher has chosen. */
export function useClass(): SchoolClass {
  return required(useClasses().current, 'a class');
}
