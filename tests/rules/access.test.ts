import { canCreate, canDelete, canGet, canList, canUpdate, whoCan } from './support/attempts';
import { collectionPath, COLLECTIONS, samplePath } from './support/samples';
import { closeSchool, openSchool } from './support/school';

beforeAll(openSchool);
afterAll(closeSchool);

const NOBODY = [];
const LEARNER = ['learner'];
const TEACHER = ['teacher'];
const TEACHERS = ['teacher', 'otherTeacher'];
const BOTH = ['learner', 'teacher'];
const CLASS = ['learner', 'classmate', 'teacher'];
const SCHOOL = ['learner', 'classmate', 'otherLearner', 'teacher', 'otherTeacher'];

// Every cell is tried as all eight people, and names all who succeed.
// prettier-ignore
const ALLOWED = {
  //                     get      list     create    update   delete
  users:                [BOTH,    TEACHER, NOBODY,   LEARNER, NOBODY],
  classes:              [CLASS,   TEACHER, TEACHERS, TEACHER, NOBODY],
  lessons:              [CLASS,   CLASS,   TEACHER,  TEACHER, NOBODY],
  videoAssignments:     [CLASS,   CLASS,   TEACHER,  TEACHER, NOBODY],
  lessonProgress:       [BOTH,    BOTH,    NOBODY,   NOBODY,  NOBODY],
  studyAssignments:     [CLASS,   CLASS,   NOBODY,   NOBODY,  NOBODY],
  questions:            [TEACHER, TEACHER, NOBODY,   NOBODY,  NOBODY],
  submissions:          [BOTH,    BOTH,    NOBODY,   NOBODY,  NOBODY],
  sentences:            [CLASS,   CLASS,   TEACHER,  TEACHER, NOBODY],
  gameAnswers:          [BOTH,    BOTH,    NOBODY,   NOBODY,  NOBODY],
  wrongWords:           [BOTH,    BOTH,    NOBODY,   NOBODY,  NOBODY],
  musicTracks:          [SCHOOL,  SCHOOL,  TEACHERS, TEACHER, NOBODY],
  listeningItems:       [SCHOOL,  SCHOOL,  TEACHERS, TEACHER, NOBODY],
  dictationItems:       [SCHOOL,  SCHOOL,  TEACHERS, TEACHER, NOBODY],
  practiceResults:      [BOTH,    BOTH,    NOBODY,   NOBODY,  NOBODY],
  motivationMessages:   [TEACHER, TEACHER, TEACHER,  TEACHER, TEACHER],
  motivationDeliveries: [BOTH,    BOTH,    NOBODY,   LEARNER, NOBODY],
  threads:              [BOTH,    BOTH,    NOBODY,   NOBODY,  NOBODY],
  messages:             [BOTH,    BOTH,    BOTH,     NOBODY,  NOBODY],
  coinEvents:           [BOTH,    BOTH,    NOBODY,   NOBODY,  NOBODY],
  leaderboard:          [CLASS,   CLASS,   NOBODY,   NOBODY,  NOBODY],
};

const ofClass = { classId: 'classA' };
const ofLearner = { classId: 'classA', userId: 'learner' };

/** The filter that the list attempt uses, and the change that the update attempt makes. */
const ATTEMPTS = {
  users: { filter: ofClass, change: { language: 'en' } },
  classes: { filter: { teacherId: 'teacher' }, change: { name: 'Evening A1' } },
  lessons: { filter: ofClass, change: { deleted: true } },
  videoAssignments: { filter: ofClass, change: { deleted: true } },
  lessonProgress: { filter: ofLearner, change: { saved: false } },
  studyAssignments: { filter: { ...ofClass, status: 'published' }, change: { title: 'Unit 4' } },
  questions: { filter: ofClass, change: { answer: 'loves' } },
  submissions: { filter: ofLearner, change: { answers: { sample: 'likes' } } },
  sentences: { filter: ofClass, change: { deleted: true } },
  gameAnswers: { filter: ofLearner, change: { picked: 'tea' } },
  wrongWords: { filter: ofLearner, change: { cleared: true } },
  musicTracks: { filter: {}, change: { deleted: true } },
  listeningItems: { filter: {}, change: { deleted: true } },
  dictationItems: { filter: {}, change: { deleted: true } },
  practiceResults: { filter: ofLearner, change: { typed: 'I like green tea' } },
  motivationMessages: { filter: { ...ofLearner, teacherId: 'teacher' }, change: { userId: null } },
  motivationDeliveries: {
    filter: { ...ofLearner, teacherId: 'teacher' },
    change: { played: true },
  },
  threads: {
    filter: { kind: 'teacher', learnerId: 'learner', teacherId: 'teacher' },
    change: { learnerUnread: 0 },
  },
  messages: { filter: {}, change: { body: 'Goodbye' } },
  coinEvents: { filter: ofLearner, change: { amount: 20 } },
  leaderboard: { filter: ofClass, change: { displayName: 'Ela' } },
};

function named(people) {
  return people.length === 0 ? 'nobody' : `only ${people.join(', ')}`;
}

describe.each(COLLECTIONS)('%s', (name) => {
  const [getters, listers, creators, updaters, deleters] = ALLOWED[name];
  const { filter, change } = ATTEMPTS[name];

  test(`${named(getters)} can get one`, async () => {
    expect(await whoCan((person) => canGet(person, samplePath(name)))).toEqual(getters);
  });

  test(`${named(listers)} can list them`, async () => {
    expect(await whoCan((person) => canList(person, collectionPath(name), filter))).toEqual(
      listers,
    );
  });

  test(`${named(creators)} can create one`, async () => {
    expect(await whoCan((person) => canCreate(person, name))).toEqual(creators);
  });

  test(`${named(updaters)} can update one`, async () => {
    expect(await whoCan((person) => canUpdate(person, name, change))).toEqual(updaters);
  });

  test(`${named(deleters)} can delete one`, async () => {
    expect(await whoCan((person) => canDelete(person, name))).toEqual(deleters);
  });
});
