import { z } from 'zod/v3';

import * as field from './fields';

/** What a notification opens: a thread, a study assignment or a motivation delivery. */
export const pushTargetSchema = z.object({
  kind: z.enum(['chat', 'assignment', 'motivation']),
  id: field.id,
});
export type PushTarget = z.infer<typeof pushTargetSchema>;
