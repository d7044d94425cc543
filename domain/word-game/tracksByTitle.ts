import type { MusicTrack } from '../documents/wordGame';
import { compareNames } from '../names';

export function tracksByTitle(tracks: MusicTrack[]): MusicTrack[] {
  return [...tracks].sort((first, second) => compareNames(first.title, second.title));
}
