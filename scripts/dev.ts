import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import getPort from 'get-port';
import { setTimeout as sleep } from 'node:timers/promises';
import { renderUnicodeCompact } from 'uqr';

import { TEST_ACCOUNTS } from '@/dev/accounts';
import { type BackendPorts, LOOPBACK, PROJECT_ID } from '@/dev/backend';
import { loadCourse } from '@/dev/course/loadCourse';
import { createLogins } from '@/dev/createLogins';
import { runScheduledJobs } from '@/dev/scheduledJobs';

import { startBackend } from './lib/backend';
import { runScript, start, temporaryFolder } from './lib/lifecycle';

const USUAL_PORTS = { auth: 9099, firestore: 8080, functions: 5001, media: 9199 };
const EVERY_INTERFACE = '0.0.0.0';

const forPhone = process.argv.includes('--phone');
const metroPort = Number(process.env.PORT ?? 8081);
const metroUrl = `http://${LOOPBACK}:${metroPort}`;

function startMetro(ports: BackendPorts): Promise<number> {
  const args = ['start', 'dev', '--go', `--port=${metroPort}`, forPhone ? '--lan' : '--localhost'];
  const env = {
    ...process.env,
    EXPO_PUBLIC_SAYFA_PORTS: JSON.stringify(ports),
    EXPO_PUBLIC_SAYFA_RUN: String(Date.now()),
  };
  return start('expo', args, { env, stdio: 'inherit' }).exitCode;
}

async function loadSchool(): Promise<void> {
  initializeApp({ projectId: PROJECT_ID });
  await createLogins(getAuth(), TEST_ACCOUNTS);
  await loadCourse(getFirestore(), Date.now());
}

function metroAnswers(): Promise<boolean> {
  return fetch(`${metroUrl}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Expo works out this computer's address on the network. A GET only asks, and opens nothing. */
async function expoGoUrl(): Promise<string> {
  const response = await fetch(`${metroUrl}/_expo/open?platform=android&runtime=expo`);
  const { url } = await response.json();
  return url;
}

async function announce(ports: BackendPorts): Promise<void> {
  while (!(await metroAnswers())) await sleep(250);
  const appUrl = await expoGoUrl();
  if (forPhone) console.log(renderUnicodeCompact(appUrl));
  console.log(`
Sayfa is ready. Ctrl-C stops it.
  Browser preview  http://localhost:${metroPort}
  Expo Go          ${appUrl} (${forPhone ? 'or scan the code' : 'for a real phone: npm run dev:phone'})
  Ports            Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions}, media ${ports.media}
`);
}

runScript(async () => {
  if ((await getPort({ port: metroPort })) !== metroPort) {
    throw new Error(`Port ${metroPort} is busy. Name another: PORT=${metroPort + 1} npm run dev`);
  }
  console.log('Starting the emulators and loading the sample course…');
  const uploadsFolder = temporaryFolder();
  const ports = await startBackend({
    host: forPhone ? EVERY_INTERFACE : LOOPBACK,
    preferredPorts: USUAL_PORTS,
    watch: true,
    uploadsFolder,
  });
  const metroExit = startMetro(ports);
  await loadSchool();
  runScheduledJobs(getFirestore(), getAuth(), uploadsFolder);
  await Promise.race([announce(ports), metroExit]);
  return metroExit;
});
