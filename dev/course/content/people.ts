import { DEFAULT_TIME_ZONE } from '@/domain/classTime';
import type { SchoolClass, User } from '@/domain/documents/people';

export type Person = Pick<User, 'id' | 'displayName'>;

export type SampleLearner = Person & {
  group: Group;
  /** Their place on the class list, which varies when they study and what they are asked. */
  seat: number;
  /** The days on which they played a round of the word game, counted from today. */
  roundDays: number[];
  /** They get one in this many questions wrong. */
  missEvery: number;
};

type Group = Pick<User, 'level' | 'currentPage'> & { schoolClass: SchoolClass; startDay: number };

export const TEACHER: Person = { id: 'ayse', displayName: 'Ayşe Arslan' };
export const SUPPORT: Person = { id: 'destek', displayName: 'Selin Aydın' };

/** The class that has the lessons, sentences and assignments. */
export const CLASS_ID = 'evening-a1';

const taught = { teacherId: TEACHER.id, timeZone: DEFAULT_TIME_ZONE };
const EVENING: Group = {
  schoolClass: { id: CLASS_ID, name: 'Evening A1', ...taught },
  level: 'A1',
  currentPage: 12,
  startDay: -35,
};
const WEEKEND: Group = {
  schoolClass: { id: 'weekend-a2', name: 'Weekend A2', ...taught },
  level: 'A2',
  currentPage: 1,
  startDay: -4,
};

export const CLASSES = [EVENING.schoolClass, WEEKEND.schoolClass];

const EVENING_LEARNERS = [
  { id: 'elif', displayName: 'Elif Yılmaz', roundDays: [-9, -2, 0], missEvery: 7 },
  { id: 'mert', displayName: 'Mert Kaya', roundDays: [-8, -1], missEvery: 6 },
  { id: 'irem', displayName: 'İrem Şahin', roundDays: [-10, -3, -1, 0], missEvery: 13 },
  { id: 'zeynep', displayName: 'Zeynep Çelik', roundDays: [-2, -1, 0], missEvery: 9 },
  { id: 'emre', displayName: 'Emre Doğan', roundDays: [-12, -7, 0], missEvery: 4 },
  { id: 'gizem', displayName: 'Gizem Koç', roundDays: [-11, -3], missEvery: 8 },
  { id: 'omer', displayName: 'Ömer Faruk Karaosmanoğlu', roundDays: [-6, 0], missEvery: 5 },
  { id: 'busra', displayName: 'Büşra Aksoy', roundDays: [-8, -2], missEvery: 6 },
  { id: 'cagla', displayName: 'Çağla Yıldırım', roundDays: [-1], missEvery: 9 },
  { id: 'hakan', displayName: 'Hakan Güneş', roundDays: [-13, -4], missEvery: 3 },
  { id: 'sule', displayName: 'Şule Erdem', roundDays: [-2], missEvery: 5 },
  { id: 'yusuf', displayName: 'Yusuf Polat', roundDays: [-5], missEvery: 4 },
  { id: 'can', displayName: 'Can Öztürk', roundDays: [-1], missEvery: 3 },
  { id: 'burak', displayName: 'Burak Demir', roundDays: [-9], missEvery: 2 },
];

const WEEKEND_LEARNERS = [
  { id: 'derya', displayName: 'Derya Kurt', roundDays: [], missEvery: 5 },
  { id: 'kerem', displayName: 'Kerem Taş', roundDays: [], missEvery: 5 },
  { id: 'nazli', displayName: 'Nazlı Bulut', roundDays: [], missEvery: 5 },
];

export const LEARNERS: SampleLearner[] = [
  ...EVENING_LEARNERS.map((learner, seat) => ({ ...learner, seat, group: EVENING })),
  ...WEEKEND_LEARNERS.map((learner, seat) => ({ ...learner, seat, group: WEEKEND })),
];

export const WAITING: (Person & Pick<User, 'level'>)[] = [
  { id: 'melis', displayName: 'Melis Özkan', level: 'A1' },
  { id: 'tolga', displayName: 'Tolga Işık', level: 'A2' },
];
