import type { MusicTrack } from '@/domain/documents/wordGame';
import type { Loadable } from '@/hooks/loadable';
import { type MirrorOptions, useMirror } from '@/hooks/useMirror';

/** The whole school's music. */
export function useTracks(options?: MirrorOptions): Loadable<MusicTrack[]> {
  return useMirror('musicTracks', {}, options);
}
