import type { DictationItem, ListeningItem } from '@/domain/documents/practice';
import type { Lesson } from '@/domain/documents/videos';
import type { MusicTrack, Sentence } from '@/domain/documents/wordGame';
import type { Instant } from '@/domain/fields';

import { dayFromToday, noonOn } from './calendar';
import { DICTATIONS } from './content/dictation';
import { LESSONS, notesOf } from './content/lessons';
import { LISTENINGS } from './content/listening';
import { TRACKS } from './content/music';
import { CLASS_ID, TEACHER } from './content/people';
import { SENTENCES } from './content/sentences';
import { MEDIA_FILE } from './mediaFiles';
import { clipOf, durationOf, samplePath } from './sampleMedia';

const FIRST_UPLOAD_DAY = -32;
const DAYS_BETWEEN_LESSONS = 5;

export type Library = {
  sentences: Sentence[];
  lessons: Lesson[];
  musicTracks: MusicTrack[];
  dictationItems: DictationItem[];
  listeningItems: ListeningItem[];
};

/** What the teacher has uploaded. */
export function buildLibrary(now: Instant): Library {
  const ofClass = { classId: CLASS_ID, deleted: false };
  const ofTeacher = { ownerId: TEACHER.id, deleted: false };
  const firstUploadAt = noonOn(dayFromToday(FIRST_UPLOAD_DAY, now));

  return {
    sentences: SENTENCES.map(({ picture: _picture, ...sentence }) => ({
      ...sentence,
      ...ofClass,
      pastAnswers: [],
      imageUrl: samplePath(MEDIA_FILE.picture(sentence.id)),
    })),
    lessons: LESSONS.map((lesson, index) => ({
      ...ofClass,
      id: lesson.id,
      title: lesson.title,
      topic: lesson.topic,
      notes: notesOf(lesson),
      videoUrl: samplePath(MEDIA_FILE.video(lesson.id)),
      thumbUrl: samplePath(MEDIA_FILE.thumbnail(lesson.id)),
      durationSec: durationOf(MEDIA_FILE.video(lesson.id)),
      publishedAt: noonOn(dayFromToday(FIRST_UPLOAD_DAY + index * DAYS_BETWEEN_LESSONS, now)),
    })),
    musicTracks: TRACKS.map(({ id, title }) => {
      const { audioUrl, durationSec } = clipOf(id);
      return { ...ofTeacher, id, title, url: audioUrl, durationSec };
    }),
    dictationItems: DICTATIONS.map((item, index) => ({
      ...item,
      ...ofTeacher,
      ...clipOf(item.id),
      createdAt: firstUploadAt + index,
    })),
    listeningItems: LISTENINGS.map(({ script: _script, ...item }, index) => ({
      ...item,
      ...ofTeacher,
      ...clipOf(item.id),
      createdAt: firstUploadAt + index,
      questions: item.questions.map((question, place) => ({ ...question, id: `q${place + 1}` })),
    })),
  };
}
