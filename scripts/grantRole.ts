import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { ROLES } from '@/domain/documents/people';
import { grantRole } from '@/functions/src/people/grantRole';

async function main([email, roleName, ...extra]: string[]): Promise<void> {
  const role = ROLES.find((name) => name === roleName?.toLowerCase());
  if (!email?.includes('@') || !role || extra.length > 0) {
    throw new Error(`Usage: npm run grant-role -- EMAIL ${ROLES.join('|')}`);
  }
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error('Set GCLOUD_PROJECT to the id of your Firebase project.');

  initializeApp({ projectId });
  await grantRole(getFirestore(), getAuth(), { email, role, now: Date.now() });
  console.log(`${email} now has the ${role} role in ${projectId}.`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
