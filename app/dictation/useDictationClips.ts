import { useUser } from '@/contexts/session';
import type { ActionOf } from '@/domain/actions';
import type { ClipProgress } from '@/domain/clips/progress';
import { gradeDictationItem } from '@/domain/dictation/gradeDictation';
import type { DictationItem } from '@/domain/documents/practice';
import type { Loadable } from '@/hooks/loadable';
import { useMirror } from '@/hooks/useMirror';
import { useWaitingActions } from '@/hooks/useOutbox';

import { useClipProgress } from '../clips/useClipProgress';

export type DictationClip = ClipProgress<DictationItem>;

function accuracyOf(item: DictationItem, { typed }: ActionOf<'dictation'>): number {
  return gradeDictationItem(item, typed).accuracyPct;
}

export function useDictationClips(): Loadable<DictationClip[]> {
  const items = useMirror('dictationItems', { level: useUser().level });
  return useClipProgress(items, useWaitingActions('dictation'), accuracyOf);
}
