import { setTimeout as sleep } from 'node:timers/promises';

import { classDay, DEFAULT_TIME_ZONE } from '@/domain/classTime';

const LONGEST_TEST_MS = 45_000;

function dayIn(milliseconds: number) {
  return classDay(Date.now() + milliseconds, DEFAULT_TIME_ZONE);
}

/** The emulators' clock cannot be set, so a test waits when "today" could change under it. */
export async function stayClearOfMidnight() {
  while (dayIn(0) !== dayIn(LONGEST_TEST_MS)) await sleep(1000);
}
