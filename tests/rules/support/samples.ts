import { serverTimestamp } from 'firebase/firestore/lite';

import { type CollectionName, type DocumentOf, isMirrored } from '@/domain/collections';

const A_FUTURE_TUESDAY = '2099-01-06';

const at = Date.UTC(2026, 0, 5);
const day = '2026-01-05';
const classId = 'classA';
const record = { userId: 'learner', classId };

type Samples = { [Name in CollectionName]: Omit<DocumentOf<Name>, 'id'> };

function samplesBy(author: string): Samples {
  const file = `${author}/file`;
  const clip = { ownerId: author, audioUrl: file, durationSec: 4, createdAt: at, deleted: false };
  const motivation = {
    ...record,
    teacherId: author,
    audioUrl: file,
    durationSec: 20,
    sendOn: A_FUTURE_TUESDAY,
  };

  return {
    users: {
      role: 'learner',
      displayName: 'Elif',
      email: 'elif@example.com',
      level: 'A1',
      classId,
      pastClassIds: [],
      joinedOn: day,
      dismissed: false,
      currentPage: 12,
      coins: 40,
      language: 'tr',
      notify: { reminders: true, motivation: true, chat: true },
      pushToken: null,
      pushChannel: null,
      lastActiveAt: null,
      createdAt: at,
    },
    classes: { name: 'Morning A1', teacherId: author, timeZone: 'Europe/Istanbul' },
    lessons: {
      classId,
      title: 'Present simple',
      topic: 'grammar',
      videoUrl: file,
      thumbUrl: null,
      durationSec: 300,
      notes: '',
      publishedAt: at,
      deleted: false,
    },
    videoAssignments: {
      lessonId: 'sample',
      classId,
      assignedOn: day,
      dueOn: '2026-01-09',
      isFriday: false,
      remindedOn: null,
      deleted: false,
    },
    lessonProgress: {
      ...record,
      lessonId: 'sample',
      videoUrl: file,
      ranges: [],
      watchedSec: 0,
      positionSec: 0,
      lastWatchedAt: null,
      watched: false,
      completedAt: null,
      saved: true,
      savedChangedAt: at,
    },
    studyAssignments: {
      classId,
      title: 'Unit 3',
      dueOn: day,
      status: 'published',
      prompts: [],
      frozen: false,
      deleted: false,
    },
    questions: {
      assignmentId: 'sample',
      classId,
      prompt: 'She ___ tea.',
      kind: 'typed',
      options: [],
      answer: 'likes',
      audioTrUrl: file,
      audioEnUrl: file,
    },
    submissions: {
      ...record,
      assignmentId: 'sample',
      answers: {},
      draftedAt: at,
      state: 'in_progress',
      lockedAt: null,
      marks: [],
      scorePct: 0,
      late: false,
      submittedAt: null,
    },
    sentences: {
      classId,
      page: 12,
      text: 'I drink ___.',
      answer: 'tea',
      pastAnswers: [],
      distractors: ['bread', 'chair', 'blue'],
      meaningTr: 'Çay içerim.',
      imageUrl: null,
      deleted: false,
    },
    gameAnswers: {
      ...record,
      sentenceId: 'sample',
      picked: 'bread',
      correct: false,
      lifeline: 'none',
      mode: 'game',
      at,
    },
    wrongWords: {
      ...record,
      sentenceId: 'sample',
      missCount: 1,
      lastMissed: at,
      streak: 0,
      cleared: false,
      lastActionId: 'action',
    },
    musicTracks: { ownerId: author, title: 'Calm', url: file, durationSec: 90, deleted: false },
    listeningItems: {
      ...clip,
      level: 'A1',
      title: 'At the café',
      questions: [
        { id: 'first', prompt: 'What does she order?', options: ['tea', 'milk'], answer: 'tea' },
      ],
    },
    dictationItems: { ...clip, level: 'A1', transcript: 'I like green tea', otherWordings: [] },
    practiceResults: {
      ...record,
      kind: 'dictation',
      itemId: 'sample',
      accuracyPct: 75,
      typed: 'i like tea',
      day,
      at,
    },
    motivationMessages: motivation,
    motivationDeliveries: { ...motivation, messageId: 'sample', deliveredAt: at, played: false },
    threads: {
      kind: 'teacher',
      learnerId: 'learner',
      learnerName: 'Elif',
      teacherId: 'teacher',
      teacherName: 'Ayşe',
      learnerUnread: 1,
      staffUnread: 1,
      lastMessage: null,
      lastMessageAt: null,
    },
    messages: {
      threadId: 'sample',
      clientId: 'client',
      senderId: author,
      body: 'Hello',
      imageUrl: null,
      reminder: null,
      createdAt: at,
      readAt: null,
    },
    coinEvents: { ...record, amount: 10, reason: 'game', at },
    leaderboard: {
      classId,
      displayName: 'Elif',
      coins: 40,
      reachedAt: at,
      week: day,
      weekCoins: 40,
      weekReachedAt: at,
    },
  };
}

/**
 * A valid document of class A, as its author would write it: in their own name and with their own
 * files. A learner's record is always that of `learner`.
 */
export function sample(name: CollectionName, author = 'teacher') {
  const fields = samplesBy(author)[name];
  if (name === 'messages') return { ...fields, createdAt: serverTimestamp() };
  return stamped(name, fields);
}

export function stamped(name: CollectionName, fields: object) {
  return isMirrored(name) ? { updatedAt: serverTimestamp(), ...fields } : fields;
}

export const COLLECTIONS = Object.keys(samplesBy('teacher')) as CollectionName[];

export function collectionPath(name: CollectionName) {
  return name === 'messages' ? 'threads/sample/messages' : name;
}

/** Where the school keeps its sample of a collection. */
export function samplePath(name: CollectionName) {
  const ids = { users: 'learner', leaderboard: 'learner', classes: classId };
  return `${collectionPath(name)}/${ids[name] ?? 'sample'}`;
}
