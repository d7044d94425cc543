import { z } from 'zod/v3';

import { LIMITS } from './limits';

export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1'] as const;
export type Level = (typeof LEVELS)[number];

/** A date in class time, as YYYY-MM-DD, so that days compare as text. */
export type Day = string;

/** Milliseconds since 1970. */
export type Instant = number;

export const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
export const day = z.string().date();
export const instant = z.number().finite();
export const count = z.number().int().min(0);
export const percentage = z.number().int().min(0).max(100);
export const level = z.enum(LEVELS);
export const page = z.number().int().min(1).max(LIMITS.page);
export const name = z.string().trim().min(1).max(LIMITS.nameCharacters);
export const title = z.string().trim().min(1).max(LIMITS.titleCharacters);
export const sentence = z.string().trim().min(1).max(LIMITS.sentenceCharacters);
export const option = z.string().trim().min(1).max(LIMITS.optionCharacters);

/** A path in the media store, or an https link. Never a download URL: those carry a token. */
export const mediaPath = z.string().min(1).max(LIMITS.linkCharacters);
