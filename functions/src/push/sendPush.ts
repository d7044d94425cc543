import { getMessaging } from 'firebase-admin/messaging';

import { fcmSender } from './fcm';
import type { Push, PushSender } from './types';

/** Not declared as params, which the emulator would ask for before it starts. */
function setting(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is missing from functions/.env.`);
  return value;
}

async function connectToApns(): Promise<PushSender> {
  const credentials = {
    defaultTopic: setting('IOS_BUNDLE_ID'),
    team: setting('APNS_TEAM_ID'),
    keyId: setting('APNS_KEY_ID'),
    signingKey: setting('APNS_SIGNING_KEY'),
  };
  // Loaded on first use, so that functions which never push start faster.
  const { ApnsClient, Host } = await import('apns2');
  const { apnsSender } = await import('./apns');
  const host = process.env.APNS_SANDBOX === 'true' ? Host.development : Host.production;
  return apnsSender(new ApnsClient({ ...credentials, host }));
}

// Kept between calls, as Apple refuses a provider that signs new tokens too often.
let apns: Promise<PushSender> | undefined;

/** Without a channel's settings it rejects, naming one, before anything is sent. */
export async function sendPush(push: Push): ReturnType<PushSender> {
  if (push.channel === 'fcm') {
    const androidPackage = setting('ANDROID_PACKAGE');
    return fcmSender(getMessaging(), androidPackage)(push);
  }
  apns ??= connectToApns();
  const sendWithApns = await apns;
  return sendWithApns(push);
}
