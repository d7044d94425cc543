import { getMessaging } from 'firebase-admin/messaging';

import { fcmSender } from './fcm';
import type { Push, PushSender } from './types';

/** A function that pushes lists these, and finds them among its environment variables. */
export const PUSH_SECRETS = ['APNS_SIGNING_KEY'];

// The settings are not declared as params, which the emulator would ask for before it starts.
function missing(setting: string): never {
  throw new Error(`${setting} is not set for this project.`);
}

async function connectToApns(): Promise<PushSender> {
  const credentials = {
    defaultTopic: process.env.IOS_BUNDLE_ID || missing('IOS_BUNDLE_ID'),
    team: process.env.APNS_TEAM_ID || missing('APNS_TEAM_ID'),
    keyId: process.env.APNS_KEY_ID || missing('APNS_KEY_ID'),
    signingKey: process.env.APNS_SIGNING_KEY || missing('APNS_SIGNING_KEY'),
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
    const androidPackage = process.env.ANDROID_PACKAGE || missing('ANDROID_PACKAGE');
    return fcmSender(getMessaging(), androidPackage)(push);
  }
  apns ??= connectToApns();
  const sendWithApns = await apns;
  return sendWithApns(push);
}
