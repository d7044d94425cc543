import type { DictationItem, ListeningItem } from '@/domain/documents/practice';
import type { SchoolClass } from '@/domain/documents/people';
import type { Question, StudyAssignment } from '@/domain/documents/study';
import type { Lesson, VideoAssignment } from '@/domain/documents/videos';
import type { MusicTrack, Sentence } from '@/domain/documents/wordGame';

import { daysFromToday, freshId, save } from './backend';
import type { Person } from './person';
import { SAMPLE } from './samples';

export function aSentence(schoolClass: SchoolClass, fields: Partial<Sentence> = {}) {
  return save('sentences', {
    id: freshId(),
    classId: schoolClass.id,
    page: 1,
    text: 'I drink ___ every morning.',
    answer: 'tea',
    pastAnswers: [],
    distractors: ['bread', 'shoes', 'rain'],
    meaningTr: 'Her sabah çay içerim.',
    imageUrl: null,
    deleted: false,
    ...fields,
  });
}

export function aLesson(schoolClass: SchoolClass, fields: Partial<Lesson> = {}) {
  return save('lessons', {
    id: freshId(),
    classId: schoolClass.id,
    title: 'The verb to be',
    topic: 'grammar',
    videoUrl: SAMPLE.video,
    thumbUrl: null,
    durationSec: 100,
    notes: 'I am, you are, she is.',
    publishedAt: Date.now(),
    deleted: false,
    ...fields,
  });
}

export function aVideoAssignment(lesson: Lesson, fields: Partial<VideoAssignment> = {}) {
  return save('videoAssignments', {
    id: freshId(),
    lessonId: lesson.id,
    classId: lesson.classId,
    assignedOn: daysFromToday(0),
    dueOn: daysFromToday(3),
    isFriday: false,
    remindedOn: null,
    deleted: false,
    ...fields,
  });
}

/** Like listening items and music, it belongs to the whole school: other tests' learners see it. */
export function aDictationItem(owner: Person, fields: Partial<DictationItem> = {}) {
  return save('dictationItems', {
    ...clipBy(owner),
    transcript: 'I like green tea',
    otherWordings: [],
    ...fields,
  });
}

export function aListeningItem(owner: Person, fields: Partial<ListeningItem> = {}) {
  return save('listeningItems', {
    ...clipBy(owner),
    title: 'At the café',
    questions: [
      { id: 'q1', prompt: 'What does she order?', options: ['Tea', 'Coffee'], answer: 'Tea' },
    ],
    ...fields,
  });
}

function clipBy(owner: Person) {
  return {
    id: freshId(),
    ownerId: owner.id,
    level: 'A1' as const,
    audioUrl: SAMPLE.speech,
    durationSec: 3,
    createdAt: Date.now(),
    deleted: false,
  };
}

export function aMusicTrack(owner: Person, fields: Partial<MusicTrack> = {}) {
  return save('musicTracks', {
    id: freshId(),
    ownerId: owner.id,
    title: 'Morning walk',
    url: SAMPLE.music,
    durationSec: 30,
    deleted: false,
    ...fields,
  });
}

/** Published, with one choice question unless `questions` lists what differs in each. */
export async function aStudyAssignment(
  schoolClass: SchoolClass,
  options: Partial<StudyAssignment> & { questions?: Partial<Question>[] } = {},
) {
  const { id = freshId(), questions: differences = [{}], ...fields } = options;
  const questions = await Promise.all(
    differences.map((difference) =>
      save('questions', {
        id: freshId(),
        assignmentId: id,
        classId: schoolClass.id,
        prompt: 'She ___ a doctor.',
        kind: 'choice',
        options: difference.kind === 'typed' ? [] : ['am', 'is', 'are'],
        answer: 'is',
        audioTrUrl: SAMPLE.speech,
        audioEnUrl: SAMPLE.speech,
        ...difference,
      }),
    ),
  );
  const assignment = await save('studyAssignments', {
    id,
    classId: schoolClass.id,
    title: 'Unit 1 review',
    dueOn: daysFromToday(3),
    status: 'published',
    prompts: questions,
    frozen: false,
    deleted: false,
    ...fields,
  });
  return { ...assignment, questions };
}
