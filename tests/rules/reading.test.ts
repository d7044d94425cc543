import { canGet, canList, canSet, whoCan } from './support/attempts';
import { COLLECTIONS, sample, samplePath } from './support/samples';
import { aUser, closeSchool, openSchool, resetSchool, store } from './support/school';

beforeAll(openSchool);
afterAll(closeSchool);

describe('what a learner must not see early', () => {
  afterEach(resetSchool);

  test("the answer keys of their assignment's questions cannot be listed", async () => {
    const filter = { classId: 'classA', assignmentId: 'sample' };

    expect(await canList('learner', 'questions', filter)).toBe(false);
  });

  test('motivationMessages meant for them cannot be listed', async () => {
    expect(await canList('learner', 'motivationMessages', { userId: 'learner' })).toBe(false);
  });

  test('only the teacher gets motivationMessages meant for the whole class', async () => {
    await store({ 'motivationMessages/forAll': { ...sample('motivationMessages'), userId: null } });

    expect(await whoCan((person) => canGet(person, 'motivationMessages/forAll'))).toEqual([
      'teacher',
    ]);
  });

  test('only the teacher gets draft studyAssignments', async () => {
    await store({ 'studyAssignments/draft': { ...sample('studyAssignments'), status: 'draft' } });

    expect(await whoCan((person) => canGet(person, 'studyAssignments/draft'))).toEqual(['teacher']);
  });

  test('a list of studyAssignments that could hold a draft is refused', async () => {
    expect(await canList('learner', 'studyAssignments', { classId: 'classA' })).toBe(false);
  });
});

describe('people without a class', () => {
  afterEach(resetSchool);

  test('a newcomer may look for their own user document before it exists', async () => {
    expect(await canGet('newcomer', 'users/newcomer')).toBe(true);
  });

  test("a newcomer cannot read the school's practice items", async () => {
    expect(await canList('newcomer', 'dictationItems')).toBe(false);
  });

  test('waiting users are seen by themselves and by every teacher', async () => {
    expect(await whoCan((person) => canGet(person, 'users/waiting'))).toEqual([
      'waiting',
      'teacher',
      'otherTeacher',
    ]);
  });

  test('only teachers list the waiting users', async () => {
    const filter = { role: 'learner', classId: null };

    expect(await whoCan((person) => canList(person, 'users', filter))).toEqual([
      'teacher',
      'otherTeacher',
    ]);
  });

  test.each(['teacher', 'support'])('%s users do not count as waiting', async (staff) => {
    expect(await whoCan((person) => canGet(person, `users/${staff}`))).toEqual([staff]);
  });

  test('they do not share a leaderboard', async () => {
    await store({ 'leaderboard/waiting': { ...sample('leaderboard'), classId: null } });

    expect(await whoCan((person) => canGet(person, 'leaderboard/waiting'))).toEqual(['waiting']);
  });

  test('their lessonProgress is theirs alone', async () => {
    await store({
      'lessonProgress/kept': { ...sample('lessonProgress'), userId: 'waiting', classId: null },
    });

    expect(await whoCan((person) => canGet(person, 'lessonProgress/kept'))).toEqual(['waiting']);
  });
});

describe('a learner who moved to class B', () => {
  beforeEach(() =>
    store({ 'users/learner': { ...aUser('learner', 'classB'), pastClassIds: ['classA'] } }),
  );
  afterAll(resetSchool);

  test('loses the lessons of class A', async () => {
    expect(await canGet('learner', 'lessons/sample')).toBe(false);
  });

  test('is seen by the new teacher and no longer by the old one', async () => {
    expect(await whoCan((person) => canGet(person, 'users/learner'))).toEqual([
      'learner',
      'otherTeacher',
    ]);
  });

  test('keeps the messages with the old teacher between those two', async () => {
    expect(await whoCan((person) => canList(person, 'threads/sample/messages'))).toEqual([
      'learner',
      'teacher',
    ]);
  });
});

describe('support threads', () => {
  beforeEach(() =>
    store({
      'threads/help': { ...sample('threads'), kind: 'support', teacherId: null, teacherName: null },
    }),
  );
  afterAll(resetSchool);

  test('are seen only by their learner and support', async () => {
    expect(await whoCan((person) => canGet(person, 'threads/help'))).toEqual([
      'learner',
      'support',
    ]);
  });

  test('show their messages only to their learner and support', async () => {
    expect(await whoCan((person) => canList(person, 'threads/help/messages'))).toEqual([
      'learner',
      'support',
    ]);
  });

  test('take messages only from their learner and support', async () => {
    const canSend = (person) =>
      canSet(person, `threads/help/messages/${person}`, {
        ...sample('messages', person),
        threadId: 'help',
      });

    expect(await whoCan(canSend)).toEqual(['learner', 'support']);
  });
});

describe('a teacher whose role was taken away', () => {
  beforeAll(() => store({ 'users/teacher': aUser('learner', null) }));
  afterAll(resetSchool);

  test.each(COLLECTIONS)('cannot read %s', async (name) => {
    expect(await canGet('teacher', samplePath(name))).toBe(false);
  });
});
