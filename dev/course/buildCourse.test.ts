import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { DEFAULT_TIME_ZONE, WEEKDAY, weekdayOf } from '@/domain/classTime';
import { classWeek } from '@/domain/coins/leaderboard';
import { totalCoins } from '@/domain/coins/rewards';
import { parseDocument } from '@/domain/collections';
import { assignmentFaults } from '@/domain/study/validAssignment';
import { standingOn, STANDINGS } from '@/domain/videos/standing';

import { buildCourse } from './buildCourse';

const THURSDAY_NOON = Date.parse('2027-01-07T12:00+03:00');

test('every document reads back whole through its schema', () => {
  const { messages: _messages, ...collections } = buildCourse(THURSDAY_NOON);

  for (const [name, documents] of Object.entries(collections)) {
    expect(documents.map((each) => parseDocument(name, each.id, each))).toEqual(documents);
  }
});

test('no two documents of a collection share an id', () => {
  for (const documents of Object.values(buildCourse(THURSDAY_NOON))) {
    expect(new Set(documents.map(({ id }) => id)).size).toBe(documents.length);
  }
});

test('the media folder holds exactly the files that the course names', () => {
  const named = JSON.stringify(buildCourse(THURSDAY_NOON)).match(/(?<="sample\/)[^"]+/g);
  const files = readdirSync(join(__dirname, '../media')).filter(
    (file) => !/\.(md|json)$/.test(file),
  );

  expect(new Set(named)).toEqual(new Set(files));
});

test('every lesson lasts 30 to 60 seconds', () => {
  const { lessons } = buildCourse(THURSDAY_NOON);

  expect(lessons.filter(({ durationSec }) => durationSec < 30 || durationSec > 60)).toEqual([]);
});

test('every study question could be published', () => {
  const { questions } = buildCourse(THURSDAY_NOON);

  expect(assignmentFaults({ status: 'published', questions })).toEqual([]);
});

test.each(['users', 'leaderboard'])('each balance in %s is the sum of its coin events', (name) => {
  const course = buildCourse(THURSDAY_NOON);

  for (const { id, coins } of course[name]) {
    expect(coins).toBe(totalCoins(course.coinEvents.filter(({ userId }) => userId === id)));
  }
});

test('every learner has a leaderboard row, without which they cannot be linked', () => {
  const { users, leaderboard } = buildCourse(THURSDAY_NOON);
  const learners = users.filter(({ role }) => role === 'learner');

  expect(leaderboard.map(({ id }) => id)).toEqual(learners.map(({ id }) => id));
});

test('Elif has four words to review', () => {
  const { wrongWords } = buildCourse(THURSDAY_NOON);

  expect(wrongWords.filter(({ userId, cleared }) => userId === 'elif' && !cleared)).toHaveLength(4);
});

test('Elif has drafted three answers of the assignment due tomorrow', () => {
  const { studyAssignments, submissions } = buildCourse(THURSDAY_NOON);
  const open = studyAssignments.find(({ dueOn }) => dueOn === '2027-01-08');

  const draft = submissions.find(({ id, lockedAt }) => id === `elif_${open.id}` && !lockedAt);

  expect(Object.keys(draft.answers)).toHaveLength(3);
});

describe.each([
  ['just after midnight on a Monday', '2027-01-04T00:05+03:00'],
  ['before 09:00 on a Tuesday', '2027-01-05T08:59+03:00'],
  ['on a Friday', '2027-01-08T15:00+03:00'],
  ['early on a Saturday', '2027-01-09T01:00+03:00'],
  ['late on a Sunday', '2027-01-10T23:59+03:00'],
])('built %s', (_when, time) => {
  const now = Date.parse(time);
  const course = buildCourse(now);

  test('nothing has happened in the future', () => {
    const instants = JSON.stringify(course)
      .match(/(?<=("at|At)":)\d+/g)
      .map(Number);

    expect(Math.max(...instants)).toBeLessThanOrEqual(now);
  });

  test('Elif has earned coins this week', () => {
    const row = course.leaderboard.find(({ id }) => id === 'elif');

    expect(row.week).toBe(classWeek(now, DEFAULT_TIME_ZONE));
  });

  test('both Friday assignments were set on a Friday', () => {
    const fridays = course.videoAssignments.filter(({ isFriday }) => isFriday);

    expect(fridays.map(({ assignedOn }) => weekdayOf(assignedOn))).toEqual([
      WEEKDAY.friday,
      WEEKDAY.friday,
    ]);
  });

  test("only the latest of Elif's motivation messages is unplayed", () => {
    const deliveries = course.motivationDeliveries.filter(({ userId }) => userId === 'elif');

    expect(deliveries.map(({ played }) => played)).toEqual([true, true, false]);
  });

  test('the older Friday assignment has a learner in every standing', () => {
    const lesson = course.lessons.find(({ id }) => id === 'there-is-there-are');
    const assignment = course.videoAssignments.find(({ lessonId }) => lessonId === lesson.id);
    const learners = course.users.filter(({ classId }) => classId === lesson.classId);

    const standings = learners.map((learner) => {
      const progress = course.lessonProgress.find(({ id }) => id === `${learner.id}_${lesson.id}`);
      return standingOn({ assignment, lesson, progress }, DEFAULT_TIME_ZONE);
    });

    expect(new Set(standings)).toEqual(new Set(STANDINGS));
  });
});
