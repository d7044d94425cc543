import { getCount, getDocs, orderBy, query, Timestamp, where } from 'firebase/firestore/lite';

import { fieldOverrides, indexes } from '@/firestore.indexes.json';

import { isAllowed, queryAs } from './support/attempts';
import { collectionPath } from './support/samples';
import { closeSchool, openSchool } from './support/school';

beforeAll(openSchool);
afterAll(closeSchool);

const classId = 'classA';
const userId = 'learner';
const teacherId = 'teacher';
const CHANGES = { updatedAt: 'asc' };
const ALL_TIME = { coins: 'desc', reachedAt: 'asc' };
const THIS_WEEK = { weekCoins: 'desc', weekReachedAt: 'asc' };
const NEWEST_UNREAD = { lastMessageAt: 'desc', staffUnread: 'desc' };

/** The app's queries: who asks, the collection, its equality filters, and its order or range. */
const QUERIES = [
  ['learner', 'lessons', { classId }, CHANGES],
  ['learner', 'videoAssignments', { classId }, CHANGES],
  ['learner', 'sentences', { classId }, CHANGES],
  ['learner', 'studyAssignments', { classId, status: ['published', 'closed'] }, CHANGES],
  ['learner', 'lessonProgress', { userId }, CHANGES],
  ['learner', 'wrongWords', { userId }, CHANGES],
  ['learner', 'submissions', { userId }, CHANGES],
  ['learner', 'practiceResults', { userId }, CHANGES],
  ['learner', 'musicTracks', {}, CHANGES],
  ['learner', 'listeningItems', {}, CHANGES],
  ['learner', 'dictationItems', {}, CHANGES],
  ['learner', 'threads', { learnerId: userId }],
  ['learner', 'messages', {}, { createdAt: 'desc' }],
  ['learner', 'messages', { clientId: 'client' }],
  ['learner', 'motivationDeliveries', { userId }, { deliveredAt: 'desc' }],
  ['learner', 'leaderboard', { classId }, ALL_TIME],
  ['learner', 'leaderboard', { classId, week: '2026-01-05' }, THIS_WEEK],
  ['waiting', 'threads', { learnerId: 'waiting' }],
  ['teacher', 'lessons', { classId }, CHANGES],
  ['teacher', 'videoAssignments', { classId }, CHANGES],
  ['teacher', 'sentences', { classId }, CHANGES],
  ['teacher', 'studyAssignments', { classId }, CHANGES],
  ['teacher', 'musicTracks', { ownerId: teacherId }, CHANGES],
  ['teacher', 'listeningItems', { ownerId: teacherId }, CHANGES],
  ['teacher', 'dictationItems', { ownerId: teacherId }, CHANGES],
  ['teacher', 'dictationItems', {}, CHANGES],
  ['teacher', 'classes', { teacherId }],
  ['teacher', 'users', { classId }],
  ['teacher', 'users', { classId }, { joinedOn: 'asc' }],
  ['teacher', 'users', { role: 'learner', classId: null, dismissed: false }],
  ['teacher', 'users', { role: 'learner', classId: null, dismissed: true }],
  ['teacher', 'lessonProgress', { classId }],
  ['teacher', 'lessonProgress', { classId, lessonId: 'sample' }],
  ['teacher', 'lessonProgress', { classId, lessonId: 'sample', watched: true }],
  ['teacher', 'lessonProgress', { classId, lessonId: 'sample', watched: true, userId: [userId] }],
  ['teacher', 'lessonProgress', { classId, userId }],
  ['teacher', 'lessonProgress', { userId: teacherId }, CHANGES],
  ['teacher', 'videoAssignments', { classId, lessonId: 'sample' }],
  ['teacher', 'wrongWords', { classId, userId, cleared: false }],
  ['teacher', 'gameAnswers', { classId, correct: false }, { at: 'desc' }],
  ['teacher', 'practiceResults', { classId, itemId: 'sample' }, { at: 'desc' }],
  ['teacher', 'practiceResults', { classId, userId }, { at: 'desc' }],
  ['teacher', 'submissions', { classId, assignmentId: 'sample' }],
  ['teacher', 'submissions', { classId, assignmentId: 'sample', state: 'submitted' }],
  ['teacher', 'submissions', { classId, userId }],
  ['teacher', 'questions', { classId, assignmentId: 'sample' }],
  ['teacher', 'motivationMessages', { teacherId, classId }, { sendOn: 'desc' }],
  ['teacher', 'motivationDeliveries', { teacherId, messageId: 'sample' }],
  ['teacher', 'motivationDeliveries', { teacherId, messageId: 'sample', played: true }],
  ['teacher', 'threads', { teacherId }, { lastMessageAt: 'desc' }],
  ['teacher', 'threads', { teacherId }, NEWEST_UNREAD],
  ['teacher', 'leaderboard', { classId }, ALL_TIME],
  ['teacher', 'leaderboard', { classId, week: '2026-01-05' }, THIS_WEEK],
  ['support', 'threads', { kind: 'support' }, { lastMessageAt: 'desc' }],
  ['support', 'threads', { kind: 'support' }, NEWEST_UNREAD],
].map(([person, name, equal, order = {}]) => {
  const fields = Object.keys({ ...equal, ...order });
  return { person, name, equal, order, fields, title: `${name} by ${fields.join(', ')}` };
});

function build({ person, name, equal, order }) {
  const orders = Object.entries(order).map(([field, direction]) => orderBy(field, direction));
  return query(queryAs(person, collectionPath(name), equal), ...orders);
}

test.each(QUERIES)('$person may query $title', async (appQuery) => {
  expect(await isAllowed(getDocs(build(appQuery)))).toBe(true);
});

test('a learner may ask for the sentences that changed since a cursor', async () => {
  const sinceCursor = where('updatedAt', '>', Timestamp.fromMillis(0));
  const changed = query(queryAs('learner', 'sentences', { classId }), sinceCursor);

  expect(await isAllowed(getDocs(changed))).toBe(true);
});

test("a learner may count the rows of their class's leaderboard", async () => {
  const rows = queryAs('learner', 'leaderboard', { classId });

  expect(await isAllowed(getCount(rows))).toBe(true);
});

// The emulator answers without indexes, so a missing one would show only in production.
describe('firestore.indexes.json', () => {
  // Firestore serves equality filters alone, or one ordered field alone, from built-in indexes.
  const composite = QUERIES.filter(
    ({ order, fields }) => Object.keys(order).length > 0 && fields.length > 1,
  );

  test.each(composite)('has an index for $person to query $title', ({ name, order, fields }) => {
    expect(indexes).toContainEqual({
      collectionGroup: name,
      queryScope: 'COLLECTION',
      fields: fields.map((fieldPath) => ({
        fieldPath,
        order: order[fieldPath] === 'desc' ? 'DESCENDING' : 'ASCENDING',
      })),
    });
  });

  test("lets account deletion find a sender's messages across threads", () => {
    expect(fieldOverrides).toContainEqual({
      collectionGroup: 'messages',
      fieldPath: 'senderId',
      indexes: expect.arrayContaining([{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }]),
    });
  });

  test('exempts no field that a query uses', () => {
    const isQueried = ({ collectionGroup, fieldPath }) =>
      QUERIES.some(({ name, fields }) => name === collectionGroup && fields.includes(fieldPath));
    const exempt = fieldOverrides.filter((override) => override.indexes.length === 0);

    expect(exempt.filter(isQueried)).toEqual([]);
  });
});
