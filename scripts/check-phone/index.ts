import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { APPLICATION_ID } from '@/app.config';
import { TEST_ACCOUNTS } from '@/dev/accounts';

import { bundleProblems, megabytes } from './bundleRules';
import { exportBundles } from './exportBundles';
import { generateNativeProjects } from './nativeProjects';
import { nativeProblems } from './nativeRules';

async function checkNativeProjects(folder: string): Promise<string[]> {
  const projects = await generateNativeProjects(folder);
  console.log(`android permissions: ${projects.androidPermissions.join(', ')}`);
  console.log(`ios permissions: ${projects.iosPermissions.join(', ')}`);
  return nativeProblems(projects, APPLICATION_ID);
}

function checkBundles(folder: string): string[] {
  const bundles = exportBundles(folder);
  for (const { platform, bytecode, modules } of bundles) {
    console.log(`${platform} bundle: ${megabytes(bytecode.length)}, ${modules.length} modules`);
  }
  const testLogins = TEST_ACCOUNTS.map((account) => account.email);
  return bundles.flatMap((bundle) => bundleProblems(bundle, testLogins));
}

async function main(): Promise<void> {
  const scratch = mkdtempSync(path.join(tmpdir(), 'sayfa-phone-'));
  try {
    const problems = [
      ...(await checkNativeProjects(path.join(scratch, 'native'))),
      ...checkBundles(path.join(scratch, 'bundles')),
    ];
    if (problems.length > 0) throw new Error(problems.join('\n'));
    console.log('Sizes, permissions and schemes are in order; no dev/ module or test login ships.');
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
