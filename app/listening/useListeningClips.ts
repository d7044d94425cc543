import type { ActionOf } from '@/domain/actions';
import type { ClipProgress } from '@/domain/clips/progress';
import { gradeListening } from '@/domain/listening/gradeListening';
import type { ListeningItem } from '@/domain/documents/practice';
import type { Loadable } from '@/hooks/loadable';
import { useWaitingActions } from '@/hooks/useOutbox';

import { useClipProgress } from '../clips/useClipProgress';
import { useLevelItems } from '../clips/useLevelItems';

export type ListeningClip = ClipProgress<ListeningItem>;

function accuracyOf(item: ListeningItem, { answers }: ActionOf<'listening'>): number {
  return gradeListening(item, answers).accuracyPct;
}

export function useListeningClips(): Loadable<ListeningClip[]> {
  const items = useLevelItems('listeningItems');
  return useClipProgress(items, useWaitingActions('listening'), accuracyOf);
}
