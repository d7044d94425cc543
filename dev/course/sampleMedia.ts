import durations from '../media/durations.json';
import { MEDIA_FILE } from './mediaFiles';

const secondsByFile = new Map(Object.entries(durations));

export function samplePath(file: string): string {
  return `sample/${file}`;
}

export function durationOf(file: string): number {
  const seconds = secondsByFile.get(file);
  if (!seconds) throw new Error(`${file} is not made yet. Run: npm run make-media`);
  return seconds;
}

export function clipOf(clipId: string): { audioUrl: string; durationSec: number } {
  const file = MEDIA_FILE.clip(clipId);
  return { audioUrl: samplePath(file), durationSec: durationOf(file) };
}
