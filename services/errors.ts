import { z } from 'zod/v3';

import type { LIMITS } from '@/domain/limits';
import { type Refusal, REFUSALS } from '@/domain/refusals';

export type MediaKind = keyof typeof LIMITS.uploadBytes;

export class NoConnectionError extends Error {}

export class StorageFullError extends Error {}

export class UnfitFileError extends Error {
  constructor(
    readonly kind: MediaKind,
    readonly fault: 'tooLarge' | 'wrongType',
  ) {
    super(`The ${kind} file is unfit: ${fault}`);
  }
}

// Offline, a callable fails with one of the four that begin with "functions".
const CONNECTION_CODES = [
  'unavailable',
  'deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
  'functions/unauthenticated',
  'auth/network-request-failed',
  'storage/retry-limit-exceeded',
];

const coded = z.object({ code: z.string() });
const refused = z.object({ details: z.object({ refusal: z.enum(REFUSALS) }) });

function codeOf(error: unknown): string {
  return coded.safeParse(error).data?.code ?? '';
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof NoConnectionError || CONNECTION_CODES.includes(codeOf(error));
}

export function refusalOf(error: unknown): Refusal | null {
  if (codeOf(error) === 'permission-denied') return 'notAllowed';
  return refused.safeParse(error).data?.details.refusal ?? null;
}

/** Part of everyday use, and so not worth a crash report. */
export function isExpectedError(error: unknown): boolean {
  return (
    isConnectionError(error) || refused.safeParse(error).success || error instanceof UnfitFileError
  );
}
