import { deleteField } from 'firebase/firestore/lite';

import { LANGUAGES } from '@/domain/documents/people';
import { TOPICS } from '@/domain/documents/videos';
import { LEVELS } from '@/domain/fields';

import { canCreate, canUpdate } from './support/attempts';
import { closeSchool, openSchool } from './support/school';

beforeAll(openSchool);
afterAll(closeSchool);

describe('users', () => {
  test.each([
    ...LANGUAGES.map((language) => ({ language })),
    { notify: { reminders: false, motivation: false, chat: false } },
    { 'notify.chat': false },
    { pushToken: 'token', pushChannel: 'fcm' },
    { pushToken: 'token', pushChannel: 'apns' },
    { pushToken: null, pushChannel: null },
  ])('may set %j', async (change) => {
    expect(await canUpdate('learner', 'users', change)).toBe(true);
  });

  test.each([
    { language: 'de' },
    { notify: { chat: true } },
    { 'notify.extra': true },
    { 'notify.reminders': 'yes' },
    { 'notify.motivation': 'yes' },
    { 'notify.chat': 'yes' },
    { pushToken: '' },
    { pushToken: 7 },
    { pushChannel: 'sms' },
  ])('may not set %j', async (change) => {
    expect(await canUpdate('learner', 'users', change)).toBe(false);
  });

  test('may not remove a setting', async () => {
    expect(await canUpdate('learner', 'users', { pushToken: deleteField() })).toBe(false);
  });
});

test.each([
  ['classes', { timeZone: 'UTC' }],
  ['classes', { timeZone: 'Etc/GMT+3' }],
  ['classes', { timeZone: 'America/Port-au-Prince' }],
  ['classes', { timeZone: 'America/Argentina/Buenos_Aires' }],
  ...TOPICS.map((topic) => ['lessons', { topic }]),
  ['lessons', { durationSec: 1 }],
  ['videoAssignments', { assignedOn: '2028-02-29', dueOn: '2028-02-29' }],
  ['videoAssignments', { assignedOn: '2026-08-08', dueOn: '2026-09-09' }],
  ['sentences', { page: 1 }],
  ['sentences', { pastAnswers: ['coffee'] }],
  ['musicTracks', { durationSec: 0 }],
  ...LEVELS.map((level) => ['dictationItems', { level }]),
  ['motivationMessages', { userId: null }],
  ['messages', { body: '', imageUrl: 'teacher/file' }],
])('%s take %j', async (name, fields) => {
  expect(await canCreate('teacher', name, fields)).toBe(true);
});

test.each([
  ['classes', { name: '  ' }],
  ['classes', { timeZone: 'Istanbul' }],
  ['classes', { timeZone: '+03:00' }],
  ['lessons', { classId: 'noSuchClass' }],
  ['lessons', { title: '' }],
  ['lessons', { topic: 'history' }],
  ['lessons', { durationSec: 0 }],
  ['lessons', { durationSec: 1.5 }],
  ['videoAssignments', { lessonId: 'noSuchLesson' }],
  ['videoAssignments', { assignedOn: '2026-01-02T09:00' }],
  ['videoAssignments', { dueOn: '2026/01/09' }],
  ['videoAssignments', { dueOn: '2026-02-30' }],
  ['videoAssignments', { assignedOn: '2026-01-09', dueOn: '2026-01-08' }],
  ['videoAssignments', { remindedOn: '2026-01-08' }],
  ['sentences', { page: 0 }],
  ['sentences', { text: '' }],
  ['sentences', { answer: '' }],
  ['sentences', { meaningTr: '' }],
  ['sentences', { distractors: 'abc' }],
  ['sentences', { distractors: ['a', 'b'] }],
  ['sentences', { distractors: ['a', 'b', 'c', 'd'] }],
  ['musicTracks', { durationSec: -1 }],
  ['listeningItems', { questions: [] }],
  ['listeningItems', { level: 'C2' }],
  ['dictationItems', { transcript: '' }],
  ['dictationItems', { durationSec: -1 }],
  ['motivationMessages', { userId: 'otherLearner' }],
  ['motivationMessages', { userId: 'waiting' }],
  ['motivationMessages', { durationSec: -1 }],
  ['motivationMessages', { sendOn: '2099-01-06T09:00' }],
  ['messages', { body: ' \n', imageUrl: null }],
  ['messages', { threadId: 'another' }],
  ['messages', { readAt: 1 }],
  [
    'messages',
    { reminder: { kind: 'study', targetId: 'a', title: 'Unit 3', dueOn: '2026-01-09' } },
  ],
])('%s refuse %j', async (name, fields) => {
  expect(await canCreate('teacher', name, fields)).toBe(false);
});

test('motivationDeliveries take only true or false as played', async () => {
  expect(await canUpdate('learner', 'motivationDeliveries', { played: 'yes' })).toBe(false);
});

describe('motivationMessages', () => {
  const canSchedule = (sendOn) => canCreate('teacher', 'motivationMessages', { sendOn });

  test.each([
    ['Tuesday', '2099-01-06'],
    ['Thursday', '2099-01-08'],
  ])('can be scheduled for a %s', async (_weekday, day) => {
    expect(await canSchedule(day)).toBe(true);
  });

  test.each([
    ['Monday', '2099-01-05'],
    ['Wednesday', '2099-01-07'],
    ['Friday', '2099-01-09'],
    ['Saturday', '2099-01-10'],
    ['Sunday', '2099-01-11'],
  ])('cannot be scheduled for a %s', async (_weekday, day) => {
    expect(await canSchedule(day)).toBe(false);
  });

  // The emulator's clock cannot be set, so these take the sending days on either side of now.
  const MINUTE = 60_000;
  const DAY = 24 * 60 * MINUTE;
  const latestEnd = (day) => Date.parse(`${day}T00:00-12:00`) + DAY;
  const sendingDays = Array.from(
    { length: 15 },
    (_, index) => new Date(Date.now() + (index - 7) * DAY),
  )
    .filter((date) => [2, 4].includes(date.getUTCDay()))
    .map((date) => date.toISOString().slice(0, 10));

  test('can be scheduled for the first day that has not ended everywhere', async () => {
    const next = sendingDays.find((day) => latestEnd(day) > Date.now() + MINUTE);

    expect(await canSchedule(next)).toBe(true);
  });

  test('cannot be scheduled for the last day that has ended everywhere', async () => {
    const last = sendingDays.findLast((day) => latestEnd(day) < Date.now());

    expect(await canSchedule(last)).toBe(false);
  });
});
