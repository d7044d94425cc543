import { z } from 'zod/v3';

import * as field from '../fields';
import { LIMITS } from '../limits';

/** What a system message is about, so that each side reads it in their own language. */
const reminderSchema = z.object({
  kind: z.enum(['study', 'video']),
  /** The study assignment or the lesson. */
  targetId: field.id,
  title: field.title,
  dueOn: field.day,
});
export type Reminder = z.infer<typeof reminderSchema>;

const serverStamp = z
  .custom<{ toMillis: () => number }>((value) => value instanceof Object && 'toMillis' in value)
  .transform((stamp) => stamp.toMillis());

/** Stored under threads/{threadId}/messages. */
export const messageSchema = z.object({
  id: field.id,
  threadId: field.id,
  /** Made by the sender's phone, so that a retry can tell whether the message arrived. */
  clientId: field.id,
  senderId: field.id.nullable(),
  body: z.string().max(LIMITS.messageCharacters),
  imageUrl: field.mediaPath.nullable(),
  reminder: reminderSchema.nullable(),
  createdAt: serverStamp,
  readAt: field.instant.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const threadSchema = z.object({
  id: field.id,
  kind: z.enum(['teacher', 'support']),
  learnerId: field.id,
  learnerName: field.name,
  /** Null in a support thread, which every support agent answers. */
  teacherId: field.id.nullable(),
  teacherName: field.name.nullable(),
  learnerUnread: field.count,
  staffUnread: field.count,
  lastMessage: z
    .object({
      kind: z.enum(['text', 'image', 'reminder']),
      preview: z.string(),
      senderId: field.id.nullable().default(null),
    })
    .nullable(),
  lastMessageAt: field.instant.nullable(),
});
export type Thread = z.infer<typeof threadSchema>;
