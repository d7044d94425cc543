import { doc, writeBatch } from 'firebase/firestore/lite';

import { canCreate, canDelete, canSet, canUpdate, isAllowed, whoCan } from './support/attempts';
import { sample } from './support/samples';
import { aUser, closeSchool, databaseOf, openSchool, resetSchool, store } from './support/school';

beforeAll(openSchool);
afterAll(closeSchool);

describe('what only the server decides', () => {
  test.each([
    ['a role', 'users', { role: 'teacher' }],
    ['coins', 'users', { coins: 9000 }],
    ['a class', 'users', { classId: 'classB' }],
    ['a past class', 'users', { pastClassIds: ['classB'] }],
    ['a page', 'users', { currentPage: 99 }],
    ['a level', 'users', { level: 'C1' }],
    ['a name', 'users', { displayName: 'Ela' }],
    ['who is dismissed', 'users', { dismissed: true }],
    ['a leaderboard total', 'leaderboard', { coins: 9000 }],
    ['an assignment score', 'submissions', { scorePct: 100 }],
    ['a practice score', 'practiceResults', { accuracyPct: 100 }],
    ['that a lesson was watched', 'lessonProgress', { watched: true }],
    ['that a message was read', 'messages', { readAt: 1 }],
    ['that a reminder went out', 'videoAssignments', { remindedOn: '2026-01-08' }],
    ['the audio of a delivery', 'motivationDeliveries', { audioUrl: 'learner/file' }],
  ])('no client can set %s', async (_what, name, change) => {
    expect(await whoCan((person) => canUpdate(person, name, change))).toEqual([]);
  });

  test('a role cannot ride along with a setting', async () => {
    expect(await canUpdate('learner', 'users', { language: 'en', role: 'teacher' })).toBe(false);
  });

  test.each(['users', 'leaderboard'])('a newcomer cannot add themselves to %s', async (name) => {
    expect(await canSet('newcomer', `${name}/newcomer`, sample(name))).toBe(false);
  });

  test('nobody can write to a collection that the rules do not name', async () => {
    expect(await whoCan((person) => canSet(person, `notes/${person}`, { text: 'Hello' }))).toEqual(
      [],
    );
  });
});

describe('writing as someone else', () => {
  test.each([
    ['classes', 'teacherId'],
    ['musicTracks', 'ownerId'],
    ['listeningItems', 'ownerId'],
    ['dictationItems', 'ownerId'],
    ['motivationMessages', 'teacherId'],
  ])("a teacher cannot create %s in another teacher's name", async (name, ownerField) => {
    expect(await canCreate('teacher', name, { [ownerField]: 'otherTeacher' })).toBe(false);
  });

  test('a learner cannot send messages as the teacher', async () => {
    expect(await canCreate('learner', 'messages', { senderId: 'teacher' })).toBe(false);
  });

  test('nobody can send messages as the system', async () => {
    expect(await whoCan((person) => canCreate(person, 'messages', { senderId: null }))).toEqual([]);
  });
});

describe('moving a document', () => {
  afterEach(resetSchool);

  test.each([
    ['classes', 'teacherId'],
    ['musicTracks', 'ownerId'],
    ['listeningItems', 'ownerId'],
    ['dictationItems', 'ownerId'],
    ['motivationMessages', 'teacherId'],
    ['motivationDeliveries', 'userId'],
  ])('nobody can give away or take over %s by changing %s', async (name, ownerField) => {
    const change = { [ownerField]: 'otherTeacher' };

    expect(await whoCan((person) => canUpdate(person, name, change))).toEqual([]);
  });

  test.each([
    ['lessons', {}],
    ['sentences', {}],
    ['videoAssignments', { lessonId: 'ofClassC' }],
    ['motivationMessages', { userId: null }],
  ])('a teacher cannot move %s even to another class of her own', async (name, toSuitClassC) => {
    await store({
      'classes/classC': sample('classes'),
      'lessons/ofClassC': { ...sample('lessons'), classId: 'classC' },
    });

    expect(await canUpdate('teacher', name, { classId: 'classC', ...toSuitClassC })).toBe(false);
  });
});

describe("a teacher's content", () => {
  afterEach(resetSchool);

  test('400 sentences for one class are saved in one batch', async () => {
    const database = databaseOf('teacher');
    const batch = writeBatch(database);
    for (let row = 0; row < 400; row += 1) {
      batch.set(doc(database, `sentences/row${row}`), sample('sentences'));
    }

    expect(await isAllowed(batch.commit())).toBe(true);
  });

  test('a lesson is saved and assigned in one batch', async () => {
    const database = databaseOf('teacher');
    const batch = writeBatch(database)
      .set(doc(database, 'lessons/new'), sample('lessons'))
      .set(doc(database, 'videoAssignments/new'), {
        ...sample('videoAssignments'),
        lessonId: 'new',
      });

    expect(await isAllowed(batch.commit())).toBe(true);
  });

  test("videoAssignments cannot name another class's lesson", async () => {
    await store({ 'lessons/ofClassB': { ...sample('lessons'), classId: 'classB' } });

    expect(await canCreate('teacher', 'videoAssignments', { lessonId: 'ofClassB' })).toBe(false);
  });

  test('videoAssignments can still be edited after their reminder', async () => {
    await store({
      'videoAssignments/sample': { ...sample('videoAssignments'), remindedOn: '2026-01-08' },
    });

    expect(await canUpdate('teacher', 'videoAssignments', { dueOn: '2026-01-16' })).toBe(true);
  });

  test('an edit may keep a file that she did not upload', async () => {
    await store({ 'lessons/sample': { ...sample('lessons'), videoUrl: 'otherTeacher/file' } });

    expect(await canUpdate('teacher', 'lessons', { title: 'Past simple' })).toBe(true);
  });
});

describe('a teacher whose role was taken away', () => {
  beforeEach(() => store({ 'users/teacher': aUser('learner', null) }));
  afterAll(resetSchool);

  const HER_COLLECTIONS = [
    'classes',
    'lessons',
    'videoAssignments',
    'sentences',
    'musicTracks',
    'listeningItems',
    'dictationItems',
    'motivationMessages',
  ];

  test.each(HER_COLLECTIONS)('cannot create %s', async (name) => {
    expect(await canCreate('teacher', name)).toBe(false);
  });

  test.each(HER_COLLECTIONS)('cannot update her %s', async (name) => {
    expect(await canUpdate('teacher', name, sample(name))).toBe(false);
  });

  test('cannot delete her motivationMessages', async () => {
    expect(await canDelete('teacher', 'motivationMessages')).toBe(false);
  });

  test('cannot send messages to her learners', async () => {
    expect(await canCreate('teacher', 'messages')).toBe(false);
  });
});
