import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findOnPath(program: string): string | undefined {
  const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
  return folders.map((folder) => join(folder, program)).find(existsSync);
}

export function requireEmulatorTools(): void {
  if (!findOnPath('firebase')) {
    throw new Error('The Firebase CLI is missing. Install it: npm install -g firebase-tools@14');
  }
  // macOS has a `java` on its PATH even when no Java is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is missing. The Firestore emulator needs Java 17 or later on the PATH.');
  }
}

export function chromiumPath(): string {
  const path = process.env.CHROMIUM ?? findOnPath('chromium') ?? findOnPath('chromium-browser');
  if (!path) throw new Error('Chromium is missing. Put it on the PATH, or set CHROMIUM to it.');
  return path;
}
