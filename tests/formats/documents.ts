const at = 1767600000000;
const day = '2026-01-05';
const classId = 'classA';
const userId = 'learner';
const file = 'teacher/file';

/**
 * One document of each collection as Firestore holds it in format 1, without the timestamps that
 * Firestore stamps. These never change: a later release must still open them.
 */
// prettier-ignore
export const FORMAT_1_DOCUMENTS = {
  users: {
    role: 'learner', displayName: 'Elif', email: 'elif@example.com', level: 'A1', classId,
    pastClassIds: ['classB'], joinedOn: day, dismissed: false, currentPage: 12, coins: 40,
    language: 'tr', notify: { reminders: true, motivation: true, chat: false },
    pushToken: 'token', pushChannel: 'fcm', lastActiveAt: null, createdAt: at,
  },
  classes: { name: 'Morning A1', teacherId: 'teacher', timeZone: 'Europe/Istanbul' },
  lessons: {
    classId, title: 'Colours', topic: 'vocabulary', videoUrl: file, thumbUrl: null,
    durationSec: 100, notes: 'red\nblue', publishedAt: at, deleted: false,
  },
  videoAssignments: {
    lessonId: 'sample', classId, assignedOn: day, dueOn: day, isFriday: false, remindedOn: null,
    deleted: false,
  },
  lessonProgress: {
    userId, classId: null, lessonId: 'sample', videoUrl: file, ranges: [{ from: 0, to: 5.5 }],
    sittings: [{ at, ranges: [{ from: 0, to: 5.5 }] }], watchedSec: 5, positionSec: 5.5,
    lastWatchedAt: at, watched: false, completedAt: null, saved: false, savedChangedAt: null,
  },
  studyAssignments: {
    classId, title: 'Unit 3', dueOn: day, status: 'published', frozen: true, deleted: false,
    prompts: [{ id: 'q', prompt: 'She ___ here.', kind: 'choice', options: ['is', 'are'] }],
  },
  questions: {
    assignmentId: 'sample', classId, prompt: 'She ___ here.', kind: 'typed', options: [],
    answer: 'is', audioTrUrl: null, audioEnUrl: null,
  },
  submissions: {
    assignmentId: 'sample', userId, classId, answers: { q: 'is' }, draftedAt: at,
    state: 'in_progress', lockedAt: at, scorePct: 100, late: false, submittedAt: null,
    marks: [{ questionId: 'q', correct: true, answer: 'is', audioTrUrl: file, audioEnUrl: file }],
  },
  sentences: {
    classId, page: 12, text: 'I drink ___.', answer: 'tea', pastAnswers: ['tee'],
    distractors: ['bread', 'chair', 'blue'], meaningTr: 'Çay içerim.', imageUrl: null,
    deleted: false,
  },
  gameAnswers: {
    userId, classId, sentenceId: 'sample', picked: 'bread', correct: false, lifeline: 'phone',
    mode: 'review', at,
  },
  wrongWords: {
    userId, classId, sentenceId: 'sample', missCount: 1, lastMissed: at, streak: 0, cleared: false,
    lastActionId: 'action',
  },
  musicTracks: { ownerId: 'teacher', title: 'Calm', url: file, durationSec: 90, deleted: false },
  listeningItems: {
    ownerId: 'teacher', level: 'A2', audioUrl: file, durationSec: 4, createdAt: at, deleted: false,
    title: 'At the café',
    questions: [{ id: 'q', prompt: 'What is it?', options: ['Tea', 'Milk'], answer: 'Tea' }],
  },
  dictationItems: {
    ownerId: 'teacher', level: 'B1', audioUrl: file, durationSec: 4, createdAt: at, deleted: false,
    transcript: 'I am two', otherWordings: ["I'm 2"],
  },
  practiceResults: {
    userId, classId: null, kind: 'listening', itemId: 'sample', accuracyPct: 75, typed: null, day,
    at,
  },
  motivationMessages: {
    teacherId: 'teacher', userId: null, classId, audioUrl: file, durationSec: 20,
    sendOn: '2099-01-06',
  },
  motivationDeliveries: {
    teacherId: 'teacher', userId, classId, audioUrl: file, durationSec: 20, sendOn: '2026-01-06',
    messageId: 'sample', deliveredAt: at, played: false,
  },
  threads: {
    kind: 'support', learnerId: userId, learnerName: 'Elif', teacherId: null, teacherName: null,
    learnerUnread: 1, staffUnread: 0, lastMessage: { kind: 'text', preview: 'Hello' },
    lastMessageAt: at,
  },
  messages: {
    threadId: 'sample', clientId: 'client', senderId: null, body: 'Unit 3', imageUrl: null,
    reminder: { kind: 'study', targetId: 'sample', title: 'Unit 3', dueOn: day }, readAt: null,
  },
  coinEvents: { userId, classId: null, amount: 10, reason: 'game', at },
  leaderboard: {
    classId: null, displayName: 'Elif', coins: 40, reachedAt: at, week: day, weekCoins: 10,
    weekReachedAt: at,
  },
};
