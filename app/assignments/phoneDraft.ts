import { type Draft, draftSchema } from '@/domain/study/draft';
import type { Storage } from '@/services/storage';

export function draftKey(assignmentId: string): string {
  return `assignmentDraft/${assignmentId}`;
}

export function readDraft(storage: Storage, assignmentId: string): Draft | null {
  return draftSchema.safeParse(storage.read(draftKey(assignmentId))).data ?? null;
}
