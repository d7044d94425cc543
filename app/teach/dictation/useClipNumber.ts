import { inListOrder } from '@/domain/clips/progress';
import type { DictationItem } from '@/domain/documents/practice';
import { useMirror } from '@/hooks/useMirror';

/** The number that learners know the clip by, among every teacher's clips of its level. */
export function useClipNumber({ id, level }: DictationItem): number | null {
  const clips = useMirror('dictationItems', {}).data ?? [];
  const ofLevel = clips.filter((clip) => clip.level === level);
  const index = inListOrder(ofLevel).findIndex((clip) => clip.id === id);
  return index === -1 ? null : index + 1;
}
