import { z } from 'zod/v3';

import { LANGUAGES, PUSH_CHANNELS } from './documents/people';
import { answersSchema, questionSchema, studyAssignmentSchema } from './documents/study';
import * as field from './fields';
import { LIMITS } from './limits';
import type { Refusal } from './refusals';

export const FUNCTIONS_REGION = 'europe-west1';

const learnerIds = z.array(field.id).min(1);

/** What each Cloud Function takes. One that refuses throws with `details: { refusal }`. */
export const callableInputs = {
  register: z.object({ displayName: field.name, level: field.level, language: z.enum(LANGUAGES) }),
  /** The name is copied to the leaderboard and to threads, which only the server writes. */
  rename: z.object({ displayName: field.name }),
  deleteAccount: z.object({}),
  /** Takes the phone's token from whoever used the phone before, which rules could not allow. */
  claimPushToken: z.object({
    token: z.string().trim().min(1).max(4096),
    channel: z.enum(PUSH_CHANNELS),
  }),

  /**
   * `userId` is whose outbox this is: the call fails unless it matches the sign-in token.
   * Actions are parsed one by one, so that a bad one does not hold up those behind it.
   */
  sync: z.object({
    userId: field.id,
    actions: z.array(z.object({ id: z.string() }).passthrough()).max(LIMITS.actionsInSync),
  }),

  /** Links waiting learners, or moves the teacher's own; a null class sends them back to wait. */
  placeLearners: z.object({ learnerIds, classId: field.id.nullable() }),
  dismissLearners: z.object({ learnerIds }),
  /** A null learner means the whole class. */
  setPageAndLevel: z.object({
    classId: field.id,
    learnerId: field.id.nullable(),
    currentPage: field.page.nullable(),
    level: field.level.nullable(),
  }),

  /** Rules cannot check a list of questions, so the teacher saves them through the server. */
  saveAssignment: studyAssignmentSchema
    .pick({ id: true, classId: true, title: true, dueOn: true, status: true })
    .extend({
      questions: z
        .array(questionSchema.omit({ assignmentId: true, classId: true }))
        .max(LIMITS.questions),
    }),
  deleteAssignment: z.object({ assignmentId: field.id }),
  lockSubmission: z.object({ assignmentId: field.id, answers: answersSchema }),
  confirmSubmission: z.object({ assignmentId: field.id }),

  markThreadRead: z.object({ threadId: field.id }),
  remindToWatch: z.object({ videoAssignmentId: field.id }),
};

export type CallableName = keyof typeof callableInputs;
export type CallableInput<Name extends CallableName> = z.infer<(typeof callableInputs)[Name]>;

export type SyncReply = {
  /** One for each action, in order. A resent action that was taken before has no refusal. */
  outcomes: { id: string; refusal: Refusal | null }[];
  /** The balance once these actions are counted. */
  coins: number;
};

type Replies = { sync: SyncReply; remindToWatch: { reminded: number } };
export type CallableReply<Name extends CallableName> = Name extends keyof Replies
  ? Replies[Name]
  : void;
