import { learner, lessonWith, progressWith, videoAssignmentWith } from '@/tests/fixtures/documents';
import { TIME_ZONE } from '@/tests/fixtures/time';

import { assignedLessons, completionOf, needsReminder, stageOf, trackingRows } from './tracking';

const today = '2026-03-20';
const assignment = videoAssignmentWith({ assignedOn: '2026-03-01', dueOn: '2026-03-12' });

function rowFor({ joinedOn = '2026-01-01', progress = [] }) {
  const assigned = [{ assignment, lesson: lessonWith() }];
  const learners = [{ ...learner, joinedOn }];
  return trackingRows({ learners, assigned, progress }, { today, timeZone: TIME_ZONE })[0];
}

test('a learner who only saved the lesson has not started', () => {
  expect(rowFor({ progress: [progressWith({ saved: true })] }).standing).toBe('notStarted');
});

test('parts played in a replaced video are not shown', () => {
  const old = progressWith({ videoUrl: 'teacher/old', ranges: [{ from: 0, to: 50 }] });

  expect(rowFor({ progress: [old] })).toMatchObject({ percent: 0, progress: { ranges: [] } });
});

test('a learner who joined after the due day is not behind', () => {
  const row = rowFor({ joinedOn: '2026-03-13' });

  expect([row.standing, needsReminder(row, today)]).toEqual(['joinedLater', false]);
});

test('an assignment can be complete without a learner who joined after the due day', () => {
  const finished = rowFor({ progress: [progressWith({ watched: true })] });
  const latecomer = rowFor({ joinedOn: '2026-03-13' });

  expect(completionOf([finished, latecomer])).toEqual({ watched: 1, total: 1 });
});

test('an assignment whose lesson is gone is left out', () => {
  expect(assignedLessons([], [assignment])).toEqual([]);
});

test.each([
  ['2026-02-28', 'scheduled'],
  ['2026-03-01', 'open'],
  ['2026-03-12', 'open'],
  ['2026-03-13', 'past'],
])('on %s an assignment for 1 to 12 March is %s', (day, stage) => {
  expect(stageOf(assignment, day)).toBe(stage);
});
