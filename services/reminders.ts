import { z } from 'zod/v3';

import * as field from '@/domain/fields';

import type { Storage } from './storage';
import type { LocalReminder, PushService } from './types';

const SCHEDULED = 'notifications/scheduledReminders';

const scheduledSchema = z.array(z.object({ id: field.id, at: field.instant }));

/** Leaves out what this phone has announced before, as when a due date is put back afterwards. */
export async function scheduleReminders(
  push: PushService,
  storage: Storage,
  reminders: LocalReminder[],
): Promise<void> {
  const now = Date.now();
  const scheduled = scheduledSchema.safeParse(storage.read(SCHEDULED)).data ?? [];
  const announced = scheduled.filter(({ at }) => at <= now);
  const toCome = reminders.filter(
    ({ at, target }) => at > now && !announced.some(({ id }) => id === target.id),
  );
  const noted = [...announced, ...toCome.map(({ at, target }) => ({ id: target.id, at }))];
  await Promise.all([push.setReminders(toCome), storage.write(SCHEDULED, noted)]);
}
