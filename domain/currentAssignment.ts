import type { StudyAssignment, Submission } from './documents/study';
import type { Day } from './fields';

/** Today in class time, and the day on which the learner joined the class. */
export type LearnerCalendar = { today: Day; joinedOn: Day | null };

export type DueState = 'upcoming' | 'dueToday' | 'overdue' | 'beforeJoining';

export type Agenda<Entry> = { current: Entry | null; otherUnfinished: Entry[] };

type Task = { dueOn: Day; finished: boolean };

export type StudyTask = Task & { assignment: StudyAssignment; submission: Submission | null };

export function dueState(dueOn: Day, { today, joinedOn }: LearnerCalendar): DueState {
  if (joinedOn !== null && dueOn < joinedOn) return 'beforeJoining';
  if (dueOn < today) return 'overdue';
  return dueOn === today ? 'dueToday' : 'upcoming';
}

/**
 * The unfinished one due soonest that is not overdue; else the latest overdue; else the latest
 * finished. One that was due before the learner joined was never set for them.
 */
export function currentAssignment<Entry extends Task>(
  tasks: Entry[],
  calendar: LearnerCalendar,
): Agenda<Entry> {
  const soonestFirst = tasks
    .filter(({ dueOn }) => dueState(dueOn, calendar) !== 'beforeJoining')
    .sort((first, second) => Date.parse(first.dueOn) - Date.parse(second.dueOn));
  const unfinished = soonestFirst.filter(({ finished }) => !finished);
  const upcoming = unfinished.filter(({ dueOn }) => dueOn >= calendar.today);
  const overdue = unfinished.filter(({ dueOn }) => dueOn < calendar.today).reverse();

  const [mostPressing, ...otherUnfinished] = [...upcoming, ...overdue];
  return { current: mostPressing ?? soonestFirst.at(-1) ?? null, otherUnfinished };
}

function canBeOpened({ assignment, submission }: StudyTask): boolean {
  if (assignment.deleted || assignment.status === 'draft') return false;
  return assignment.status === 'published' || submission !== null;
}

export function currentStudyAssignment(
  assignments: StudyAssignment[],
  submissions: Submission[],
  calendar: LearnerCalendar,
): Agenda<StudyTask> {
  const byAssignment = new Map(submissions.map((found) => [found.assignmentId, found]));
  const tasks = assignments.map((assignment) => {
    const submission = byAssignment.get(assignment.id) ?? null;
    const finished = submission?.state === 'submitted';
    return { assignment, submission, dueOn: assignment.dueOn, finished };
  });
  return currentAssignment(tasks.filter(canBeOpened), calendar);
}
