import { z } from 'zod/v3';

import * as field from '../fields';
import { LIMITS } from '../limits';

/** What the learner chose or typed, by question id. */
export const answersSchema = z
  .record(field.id, z.string().max(LIMITS.sentenceCharacters))
  .refine((answers) => Object.keys(answers).length <= LIMITS.questions);
export type Answers = z.infer<typeof answersSchema>;

/** The part of a question that a learner may see before their answers are locked. */
export const promptSchema = z.object({
  id: field.id,
  prompt: field.sentence,
  kind: z.enum(['choice', 'typed']),
  options: z.array(field.option).max(4),
});
export type Prompt = z.infer<typeof promptSchema>;

/** Only the class's teacher reads these. */
export const questionSchema = promptSchema.extend({
  assignmentId: field.id,
  classId: field.id,
  answer: field.sentence,
  audioTrUrl: field.mediaPath.nullable(),
  audioEnUrl: field.mediaPath.nullable(),
});
export type Question = z.infer<typeof questionSchema>;

export const studyAssignmentSchema = z.object({
  id: field.id,
  classId: field.id,
  title: field.title,
  dueOn: field.day,
  /** Never goes back to draft, as phones would not learn of it. */
  status: z.enum(['draft', 'published', 'closed']),
  /** Its questions in order, without their keys. */
  prompts: z.array(promptSchema).max(LIMITS.questions),
  /** Set by the server at the first lock; the questions can no longer change. */
  frozen: z.boolean(),
  deleted: z.boolean(),
});
export type StudyAssignment = z.infer<typeof studyAssignmentSchema>;

const markSchema = questionSchema
  .pick({ answer: true, audioTrUrl: true, audioEnUrl: true })
  .extend({ questionId: field.id, correct: z.boolean() });
export type Mark = z.infer<typeof markSchema>;

export const submissionSchema = z.object({
  id: field.id,
  assignmentId: field.id,
  userId: field.id,
  classId: field.id,
  answers: answersSchema,
  draftedAt: field.instant,
  state: z.enum(['in_progress', 'submitted']),
  /** From here on the answers cannot change, and `marks`, `scorePct` and `late` are filled in. */
  lockedAt: field.instant.nullable(),
  marks: z.array(markSchema),
  scorePct: field.percentage,
  late: z.boolean(),
  submittedAt: field.instant.nullable(),
});
export type Submission = z.infer<typeof submissionSchema>;
