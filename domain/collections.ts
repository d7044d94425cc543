import type { z } from 'zod/v3';

import { messageSchema, threadSchema } from './documents/chat';
import { coinEventSchema, leaderboardRowSchema } from './documents/coins';
import { motivationDeliverySchema, motivationMessageSchema } from './documents/motivation';
import { classSchema, userSchema } from './documents/people';
import {
  dictationItemSchema,
  listeningItemSchema,
  practiceResultSchema,
} from './documents/practice';
import { questionSchema, studyAssignmentSchema, submissionSchema } from './documents/study';
import { lessonProgressSchema, lessonSchema, videoAssignmentSchema } from './documents/videos';
import {
  gameAnswerSchema,
  musicTrackSchema,
  sentenceSchema,
  wrongWordSchema,
} from './documents/wordGame';

const schemas = {
  users: userSchema,
  classes: classSchema,
  lessons: lessonSchema,
  videoAssignments: videoAssignmentSchema,
  lessonProgress: lessonProgressSchema,
  studyAssignments: studyAssignmentSchema,
  questions: questionSchema,
  submissions: submissionSchema,
  sentences: sentenceSchema,
  gameAnswers: gameAnswerSchema,
  wrongWords: wrongWordSchema,
  musicTracks: musicTrackSchema,
  listeningItems: listeningItemSchema,
  dictationItems: dictationItemSchema,
  practiceResults: practiceResultSchema,
  motivationMessages: motivationMessageSchema,
  motivationDeliveries: motivationDeliverySchema,
  threads: threadSchema,
  messages: messageSchema,
  coinEvents: coinEventSchema,
  leaderboard: leaderboardRowSchema,
};

export type CollectionName = keyof typeof schemas;
type Documents = { [Name in CollectionName]: z.infer<(typeof schemas)[Name]> };
export type DocumentOf<Name extends CollectionName> = Documents[Name];

const parsers: { [Name in CollectionName]: { parse: (data: unknown) => Documents[Name] } } =
  schemas;

/** A document's id is its name in Firestore, and is not stored again among its fields. */
export function parseDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: object,
): DocumentOf<Name> {
  return parsers[collection].parse({ ...fields, id });
}

/**
 * Phones keep a copy of these and ask only for what changed. So every write to one sets
 * `updatedAt` to the server's timestamp, and a deletion is the marker `deleted: true`.
 */
const MIRRORED_COLLECTIONS = [
  'lessons',
  'videoAssignments',
  'lessonProgress',
  'studyAssignments',
  'submissions',
  'sentences',
  'wrongWords',
  'musicTracks',
  'listeningItems',
  'dictationItems',
  'practiceResults',
] as const satisfies CollectionName[];
export type MirroredName = (typeof MIRRORED_COLLECTIONS)[number];

export function isMirrored(collection: CollectionName): collection is MirroredName {
  return MIRRORED_COLLECTIONS.some((name) => name === collection);
}
