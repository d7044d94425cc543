import type { Language } from '@/domain/documents/people';

import { assignmentEditor } from './assignmentEditor';
import { assignments } from './assignments';
import { chat } from './chat';
import { clips } from './clips';
import { common } from './common';
import { dictation } from './dictation';
import { dictationEditor } from './dictationEditor';
import { errors } from './errors';
import { home } from './home';
import { leaderboard } from './leaderboard';
import { lessonEditor } from './lessonEditor';
import { listening } from './listening';
import { motivation } from './motivation';
import { music } from './music';
import { notifications } from './notifications';
import { practice } from './practice';
import { profile } from './profile';
import { sentenceImport } from './sentenceImport';
import { sentences } from './sentences';
import { signIn } from './signIn';
import { teach } from './teach';
import { tracking } from './tracking';
import { videos } from './videos';
import { wordGame } from './wordGame';

const FEATURES = {
  assignmentEditor,
  assignments,
  chat,
  clips,
  common,
  dictation,
  dictationEditor,
  errors,
  home,
  leaderboard,
  lessonEditor,
  listening,
  motivation,
  music,
  notifications,
  practice,
  profile,
  sentenceImport,
  sentences,
  signIn,
  teach,
  tracking,
  videos,
  wordGame,
};

function stringsIn(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(FEATURES).map(([feature, strings]) => [feature, strings[language]]),
  );
}

export const STRINGS = { en: stringsIn('en'), tr: stringsIn('tr') };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: { [Feature in keyof typeof FEATURES]: (typeof FEATURES)[Feature]['en'] };
    };
  }
}
