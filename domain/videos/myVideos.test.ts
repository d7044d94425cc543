import { lessonWith, progressWith, videoAssignmentWith } from '@/tests/fixtures/documents';
import { inIstanbul, MONDAY, SUNDAY, TIME_ZONE } from '@/tests/fixtures/time';

import { findVideos, keepWatching, myVideos } from './myVideos';

const idsOf = (rows) => rows.map(({ lesson }) => lesson.id);
const ranges = [{ from: 0, to: 40 }];

/** Lessons a to d on Monday 9 March, for a learner who joined on the 1st. */
function sections({
  lessons = [...'abcd'].map((id) => ({ id })),
  assignments = [],
  progress = [],
}) {
  const course = {
    lessons: lessons.map((fields) => lessonWith(fields)),
    assignments: assignments.map((fields) => videoAssignmentWith(fields)),
    progress: progress.map((fields) => progressWith(fields)),
  };
  return myVideos(course, { today: MONDAY, joinedOn: '2026-03-01', timeZone: TIME_ZONE });
}

test('all lessons are listed, newest first', () => {
  const lessons = [
    { id: 'old', publishedAt: 1 },
    { id: 'new', publishedAt: 2 },
  ];

  expect(idsOf(sections({ lessons }).lessons)).toEqual(['new', 'old']);
});

test('an overdue assignment is listed under the current one', () => {
  const { current, otherUnfinished } = sections({
    assignments: [
      { lessonId: 'a', dueOn: SUNDAY },
      { lessonId: 'b', dueOn: MONDAY },
    ],
  });

  expect([current, ...otherUnfinished].map(({ due }) => due)).toEqual(['dueToday', 'overdue']);
});

test('a lesson assigned again shows the next due day that can still be met', () => {
  const assignments = [SUNDAY, MONDAY, '2026-03-20'].map((dueOn) => ({ lessonId: 'a', dueOn }));

  expect(sections({ assignments }).lessons[0].assignment.dueOn).toBe(MONDAY);
});

test('an assignment is hidden until the day it is assigned', () => {
  const assignments = [{ lessonId: 'a', assignedOn: '2026-03-10' }];

  expect(sections({ assignments }).current).toBeNull();
});

test('a withdrawn assignment is hidden', () => {
  expect(sections({ assignments: [{ lessonId: 'a', deleted: true }] }).current).toBeNull();
});

test('a deleted lesson takes its assignment with it', () => {
  const course = { lessons: [{ id: 'a', deleted: true }], assignments: [{ lessonId: 'a' }] };

  expect(sections(course)).toMatchObject({ current: null, lessons: [] });
});

test('a Friday assignment stands in its section also while it is current', () => {
  const { current, friday } = sections({ assignments: [{ lessonId: 'a', isFriday: true }] });

  expect(idsOf([current, ...friday])).toEqual(['a', 'a']);
});

test('unfinished Fridays come first, and older finished ones are held back', () => {
  const { friday, olderFriday } = sections({
    assignments: [...'abcd'].map((lessonId) => ({ lessonId, isFriday: true })),
    progress: [...'bcd'].map((lessonId, order) => ({ lessonId, completedAt: order })),
  });

  expect([idsOf(friday), idsOf(olderFriday)]).toEqual([['a', 'd', 'c'], ['b']]);
});

test('a lesson finished after its due day is late, and no longer overdue', () => {
  const { current } = sections({
    assignments: [{ lessonId: 'a', dueOn: SUNDAY }],
    progress: [{ lessonId: 'a', completedAt: inIstanbul(MONDAY, '10:00') }],
  });

  expect(current).toMatchObject({ late: true, due: null });
});

test('a lesson that was due before the learner joined is never late', () => {
  const { lessons } = sections({
    assignments: [{ lessonId: 'a', assignedOn: '2026-02-20', dueOn: '2026-02-27' }],
    progress: [{ lessonId: 'a', completedAt: inIstanbul(MONDAY, '10:00') }],
  });

  expect(lessons[0]).toMatchObject({ watched: true, late: false });
});

test.each([
  ['all', 'abcd'],
  ['unwatched', 'bcd'],
  ['saved', 'b'],
])('the filter %s keeps lessons %s', (filter, kept) => {
  const videos = sections({
    progress: [
      { lessonId: 'a', completedAt: 1 },
      { lessonId: 'b', saved: true },
    ],
  });

  expect(idsOf(findVideos(videos, filter, ''))).toEqual([...kept]);
});

test('a filtered list starts with the unfinished assignment, and has it once', () => {
  const videos = sections({ assignments: [{ lessonId: 'c' }] });

  expect(idsOf(findVideos(videos, 'unwatched', ''))).toEqual([...'cabd']);
});

test('a search finds a title typed on a Turkish keyboard', () => {
  const videos = sections({ lessons: [{ id: 'a', title: 'In the city' }, { id: 'b' }] });

  expect(idsOf(findVideos(videos, 'all', 'CİTY'))).toEqual(['a']);
});

test('the lesson to keep watching is the unfinished one played last', () => {
  const { lessons } = sections({
    progress: [
      { lessonId: 'a', ranges, lastWatchedAt: 1 },
      { lessonId: 'b', ranges, lastWatchedAt: 2 },
      { lessonId: 'c', completedAt: 3, lastWatchedAt: 3 },
    ],
  });

  expect(keepWatching(lessons).lesson.id).toBe('b');
});
