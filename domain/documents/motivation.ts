import { z } from 'zod/v3';

import * as field from '../fields';

export const motivationMessageSchema = z.object({
  id: field.id,
  teacherId: field.id,
  /** Null means the whole class. */
  userId: field.id.nullable(),
  classId: field.id,
  audioUrl: field.mediaPath,
  durationSec: field.count,
  sendOn: field.day,
});
export type MotivationMessage = z.infer<typeof motivationMessageSchema>;

export const motivationDeliverySchema = motivationMessageSchema.extend({
  messageId: field.id,
  userId: field.id,
  deliveredAt: field.instant,
  played: z.boolean(),
});
export type MotivationDelivery = z.infer<typeof motivationDeliverySchema>;
