import { useUser } from '@/contexts/session';
import type { ActionOf } from '@/domain/actions';
import type { ClipProgress } from '@/domain/clips/progress';
import { gradeListening } from '@/domain/listening/gradeListening';
import type { ListeningItem } from '@/domain/documents/practice';
import type { Loadable } from '@/hooks/loadable';
import { useMirror } from '@/hooks/useMirror';
import { useWaitingActions } from '@/hooks/useOutbox';

import { useClipProgress } from '../clips/useClipProgress';

export type ListeningClip = ClipProgress<ListeningItem>;

function accuracyOf(item: ListeningItem, { answers }: ActionOf<'listening'>): number {
  return gradeListening(item, answers).accuracyPct;
}

export function useListeningClips(): Loadable<ListeningClip[]> {
  const items = useMirror('listeningItems', { level: useUser().level });
  return useClipProgress(items, useWaitingActions('listening'), accuracyOf);
}
