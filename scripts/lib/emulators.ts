import { context } from 'esbuild';
import getPort from 'get-port';
import { cpSync, mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';

import { type Backend, LOOPBACK, PROJECT_ID } from '@/dev/backend';
import deployed from '@/firebase.json';
import { PUSH_SECRETS } from '@/functions/src/push/sendPush';

import { functionsBundle } from './functionsBundle';
import { onStop, start, type Started, temporaryFolder } from './lifecycle';
import { requireEmulatorTools } from './prerequisites';

const LAST_START_UP_LINE = 'Issues? Report them';
const ROUTINE_LINE = /^i {2}|Callable request verification passed|^\s*$/;

/** No settings file is copied, so the emulated functions can send no real push. */
async function prepareFunctions(folder: string, watch: boolean): Promise<void> {
  cpSync('functions/package.json', join(folder, 'package.json'));
  // The emulator asks Google's Secret Manager for any secret that this file lacks.
  const secrets = PUSH_SECRETS.map((name) => `${name}=unused`);
  writeFileSync(join(folder, '.secret.local'), secrets.join('\n'));
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  const bundler = await context(functionsBundle(folder));
  onStop(() => bundler.dispose());
  await bundler.rebuild();
  if (watch) await bundler.watch();
}

async function writeConfig(folder: string, { host, ports }: Backend, hub: number): Promise<void> {
  const config = {
    firestore: { rules: resolve(deployed.firestore.rules) },
    functions: { source: 'functions', runtime: deployed.functions.runtime },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: await getPort() },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: hub },
      logging: { host: LOOPBACK, port: await getPort() },
      eventarc: { host: LOOPBACK, port: await getPort() },
      tasks: { host: LOOPBACK, port: await getPort() },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(join(folder, 'firebase.json'), JSON.stringify(config));

  // The CLI fetches a message of the day unless its settings hold a fresh one.
  mkdirSync(join(folder, 'configstore'));
  const settings = { motd: { fetched: Date.now() } };
  writeFileSync(join(folder, 'configstore/firebase-tools.json'), JSON.stringify(settings));
}

/** Start-up output is shown only on failure; after that, all but the routine lines. */
function untilReady({ child, exitCode }: Started): Promise<void> {
  const startUp: string[] = [];
  let running = false;
  onStop(() => (running = false));

  return new Promise((ready, fail) => {
    function giveUp(): void {
      fail(new Error(`The emulators did not start:\n${startUp.join('\n')}`));
    }
    exitCode.then(giveUp, fail);
    if (!child.stdout) return giveUp();
    createInterface(child.stdout).on('line', (line) => {
      if (running && !ROUTINE_LINE.test(line)) console.log(line);
      if (!running) startUp.push(line);
      if (line.includes('Failed to load function definition')) giveUp();
      if (line.includes(LAST_START_UP_LINE)) {
        running = true;
        ready();
      }
    });
  });
}

/**
 * Starts Auth, Firestore and Functions from a folder of their own, so that several sets can run
 * side by side, and points the Admin SDK at them in this process and its children.
 */
export async function startEmulators(backend: Backend, { watch = false } = {}): Promise<void> {
  requireEmulatorTools();
  const folder = temporaryFolder();
  await prepareFunctions(join(folder, 'functions'), watch);
  const hub = await getPort();
  await writeConfig(folder, backend, hub);

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  const env = {
    ...process.env,
    TMPDIR: folder,
    XDG_CONFIG_HOME: folder,
    NO_COLOR: '1',
    // Java's optimising compiler and parallel collector cost more CPU than a small database saves.
    JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
  await untilReady(
    start('firebase', args, { cwd: folder, env, stdio: ['ignore', 'pipe', 'inherit'] }),
  );

  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${backend.ports.auth}`,
    FIREBASE_EMULATOR_HUB: `${LOOPBACK}:${hub}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${backend.ports.firestore}`,
    SAYFA_PORTS: JSON.stringify([backend.ports]),
  });
}
