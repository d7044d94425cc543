import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { constants, tmpdir } from 'node:os';
import { join } from 'node:path';

/** Without these the tools look for updates, telemetry servers and Google's metadata server. */
const STAY_OFFLINE = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const cleanUps: (() => unknown)[] = [];
let stopping = false;

/** Clean-ups run last in, first out, however the script ends. */
export function onStop(cleanUp: () => unknown): void {
  cleanUps.push(cleanUp);
}

async function stop(exitCode: number): Promise<void> {
  if (stopping) return;
  stopping = true;
  while (cleanUps.length > 0) {
    await Promise.resolve().then(cleanUps.pop()).catch(console.error);
  }
  process.exit(exitCode);
}

/**
 * Runs `main` until it gives an exit code, fails or is interrupted, then stops what it started.
 * Start the script with `node --import tsx`: the `tsx` command kills one that is slow to stop.
 */
export function runScript(main: () => Promise<number>): void {
  Object.assign(process.env, STAY_OFFLINE);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => stop(128 + constants.signals[signal]));
  }
  // A reader that leaves early, such as `head`, must not strand the emulators.
  for (const output of [process.stdout, process.stderr]) output.on('error', () => stop(1));

  main().then(stop, (error: Error) => {
    if (!stopping) console.error(error.message);
    return stop(1);
  });
}

export type Started = { child: ChildProcess; exitCode: Promise<number> };

/** It gets its own process group, so that it hears Ctrl-C once, from us, and leaves in order. */
export function start(command: string, args: string[], options: SpawnOptions = {}): Started {
  const child = spawn(command, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    ...options,
  });
  const exitCode = once(child, 'exit').then(([code]) => code ?? 1);
  onStop(() => {
    child.kill('SIGINT');
    return exitCode;
  });
  return { child, exitCode };
}

export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'sayfa-'));
  onStop(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
