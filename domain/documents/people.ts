import { z } from 'zod/v3';

import * as field from '../fields';

export const ROLES = ['learner', 'teacher', 'support'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const PUSH_CHANNELS = ['fcm', 'apns'] as const;

export const userSchema = z.object({
  id: field.id,
  role: z.enum(ROLES),
  displayName: field.name,
  email: z.string(),
  level: field.level,
  classId: field.id.nullable(),
  /** Answers played offline are still accepted for these. */
  pastClassIds: z.array(field.id),
  /** When the learner joined their present class. */
  joinedOn: field.day.nullable(),
  /** A teacher took this stranger off the waiting list. */
  dismissed: z.boolean(),
  currentPage: field.page,
  coins: field.count,
  language: z.enum(LANGUAGES),
  notify: z.object({ reminders: z.boolean(), motivation: z.boolean(), chat: z.boolean() }),
  pushToken: z.string().nullable(),
  pushChannel: z.enum(PUSH_CHANNELS).nullable(),
  lastActiveAt: field.instant.nullable(),
  createdAt: field.instant,
});
export type User = z.infer<typeof userSchema>;

export const classSchema = z.object({
  id: field.id,
  name: field.name,
  teacherId: field.id,
  timeZone: z.string(),
});
export type SchoolClass = z.infer<typeof classSchema>;
