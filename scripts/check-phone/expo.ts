import { execFileSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs an Expo command with no network and no .env, so that every machine gets the same result. */
export function runExpo(folder: string, commandLine: string[]): void {
  const expoState = path.join(folder, '.expo');
  const hadState = existsSync(expoState);
  try {
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandLine], {
      cwd: folder,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  } finally {
    if (!hadState) rmSync(expoState, { recursive: true, force: true });
  }
}
