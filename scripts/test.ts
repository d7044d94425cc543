import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { startBackend } from './lib/backend';
import { runScript, start, temporaryFolder } from './lib/lifecycle';
import { chromiumPath } from './lib/prerequisites';
import { servePreview } from './lib/preview';

/** The projects of each Jest run. Screens go last, as they leave the emulator slower. */
const JEST_RUNS: Record<string, string[][]> = {
  unit: [['unit']],
  rules: [['rules']],
  functions: [['functions']],
  screens: [['ios', 'ios-rest', 'android']],
  ios: [['ios', 'ios-rest']],
  android: [['android']],
  e2e: [],
  all: [
    ['unit', 'rules', 'functions'],
    ['ios', 'android'],
  ],
};

type Tally = { exitCode: number; passed: number; failed: number };

const [layer = 'all', ...filters] = process.argv.slice(2);
const workers = filters.length > 0 ? 1 : 2;

function readReport(file: string): string {
  if (!existsSync(file)) throw new Error('The test run ended without a report.');
  return readFileSync(file, 'utf8');
}

async function runJest(projects: string[]): Promise<Tally> {
  const reportFile = join(temporaryFolder(), 'jest.json');
  const args = [
    ...filters,
    `--maxWorkers=${workers}`,
    '--json',
    `--outputFile=${reportFile}`,
    '--selectProjects',
    ...projects,
  ];
  const exitCode = await start('jest', args).exitCode;
  const report = JSON.parse(readReport(reportFile));
  const failed = report.numFailedTests + report.numRuntimeErrorTestSuites;
  return { exitCode, passed: report.numPassedTests, failed };
}

async function startBackendsAndRunJest(runs: string[][]): Promise<Tally[]> {
  if (layer !== 'unit') {
    const portsByWorker = await Promise.all(Array.from({ length: workers }, () => startBackend()));
    process.env.SAYFA_PORTS = JSON.stringify(portsByWorker);
  }
  const tallies: Tally[] = [];
  for (const projects of runs) tallies.push(await runJest(projects));
  return tallies;
}

async function runPlaywright(previewUrl: string): Promise<Tally> {
  const reportFile = join(temporaryFolder(), 'playwright.json');
  const env = { ...process.env, PREVIEW_URL: previewUrl, PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile };
  const exitCode = await start('playwright', ['test', `--workers=${workers}`, ...filters], { env })
    .exitCode;
  const { stats, errors } = JSON.parse(readReport(reportFile));
  return { exitCode, passed: stats.expected, failed: stats.unexpected + errors.length };
}

runScript(async () => {
  const jestRuns = JEST_RUNS[layer];
  if (!jestRuns) throw new Error(`There is no test layer named ${layer}.`);
  const inBrowser = layer === 'e2e' || layer === 'all';
  if (inBrowser) process.env.CHROMIUM = chromiumPath();

  // With no cache the preview takes minutes to build on one core, so Jest does not wait for it.
  const [previewUrl, tallies] = await Promise.all([
    inBrowser && servePreview(),
    startBackendsAndRunJest(jestRuns),
  ]);
  if (previewUrl) tallies.push(await runPlaywright(previewUrl));

  const passed = tallies.reduce((total, tally) => total + tally.passed, 0);
  const failed = tallies.reduce((total, tally) => total + tally.failed, 0);
  console.log(`\n${passed} passed, ${failed} failed`);
  return Math.max(...tallies.map((tally) => tally.exitCode));
});
