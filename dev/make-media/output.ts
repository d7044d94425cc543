import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const MEDIA_FOLDER = 'dev/media';
export const SCRATCH_FOLDER = '.cache/make-media';

export function ffmpeg(args: string[], input?: Uint8Array): void {
  execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...args], { input });
}

export function saveWebp(file: string, png: Buffer): void {
  ffmpeg(['-i', '-', '-quality', '88', join(MEDIA_FOLDER, file)], png);
}

/** The last ffmpeg arguments for a file with AAC sound that can play while it downloads. */
export function aacOutput(file: string, bitRate: string): string[] {
  return ['-c:a', 'aac', '-b:a', bitRate, '-movflags', '+faststart', join(MEDIA_FOLDER, file)];
}

export function secondsOf(path: string): number {
  const args = ['-v', 'error', '-show_entries', 'format=duration', '-of', 'csv=p=0', path];
  return Number(execFileSync('ffprobe', args, { encoding: 'utf8' }));
}
