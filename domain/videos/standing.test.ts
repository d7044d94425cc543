import { lessonWith, progressWith } from '@/tests/fixtures/documents';
import { inIstanbul, MONDAY, SUNDAY, TIME_ZONE } from '@/tests/fixtures/time';

import { standingOn } from './standing';

const ranges = [{ from: 0, to: 10 }];

function standingWhenDueSunday(progress) {
  return standingOn({ assignment: { dueOn: SUNDAY }, lesson: lessonWith(), progress }, TIME_ZONE);
}

test('a learner with no progress has not started', () => {
  expect(standingWhenDueSunday(null)).toBe('notStarted');
});

test('saving a lesson is not starting it', () => {
  expect(standingWhenDueSunday(progressWith({ saved: true }))).toBe('notStarted');
});

test('a learner who played a part has started', () => {
  expect(standingWhenDueSunday(progressWith({ ranges }))).toBe('started');
});

test('a part of a video that has been replaced is not a start', () => {
  expect(standingWhenDueSunday(progressWith({ ranges, videoUrl: 'old' }))).toBe('notStarted');
});

test('the last minute of the due day is on time', () => {
  const progress = progressWith({ completedAt: inIstanbul(SUNDAY, '23:59') });

  expect(standingWhenDueSunday(progress)).toBe('onTime');
});

test('midnight after the due day, in class time, is late', () => {
  const progress = progressWith({ completedAt: inIstanbul(MONDAY, '00:00') });

  expect(standingWhenDueSunday(progress)).toBe('late');
});
