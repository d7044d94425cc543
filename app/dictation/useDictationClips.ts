import type { ActionOf } from '@/domain/actions';
import type { ClipProgress } from '@/domain/clips/progress';
import { gradeDictationItem } from '@/domain/dictation/gradeDictation';
import type { DictationItem } from '@/domain/documents/practice';
import type { Loadable } from '@/hooks/loadable';
import { useWaitingActions } from '@/hooks/useOutbox';

import { useClipProgress } from '../clips/useClipProgress';
import { useLevelItems } from '../clips/useLevelItems';

export type DictationClip = ClipProgress<DictationItem>;

function accuracyOf(item: DictationItem, { typed }: ActionOf<'dictation'>): number {
  return gradeDictationItem(item, typed).accuracyPct;
}

export function useDictationClips(): Loadable<DictationClip[]> {
  const items = useLevelItems('dictationItems');
  return useClipProgress(items, useWaitingActions('dictation'), accuracyOf);
}
