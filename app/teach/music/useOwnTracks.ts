import { useSession } from '@/contexts/session';
import type { MusicTrack } from '@/domain/documents/wordGame';
import type { Loadable } from '@/hooks/loadable';
import { useMirror } from '@/hooks/useMirror';

export function useOwnTracks(): Loadable<MusicTrack[]> {
  return useMirror('musicTracks', { ownerId: useSession().uid });
}
