import { z } from 'zod/v3';

import { type AudioChoice, audioChoiceSchema } from '@/components/form';
import type { MotivationMessage } from '@/domain/documents/motivation';
import type { User } from '@/domain/documents/people';
import * as field from '@/domain/fields';
import { sendDayProblem } from '@/domain/motivation/schedule';

import { canReach } from './recipient';

export type MessageValues = Pick<MotivationMessage, 'userId' | 'sendOn'> & { audio: AudioChoice };

export function messageFormSchema(
  today: field.Day,
  learners: User[],
): z.ZodType<MessageValues, z.ZodObjectDef> {
  return z.object({
    userId: field.id.nullable().refine((userId) => canReach(userId, learners), {
      params: { problem: 'leftClass' },
    }),
    sendOn: field.day.superRefine((day, context) => {
      const problem = sendDayProblem(day, today);
      if (problem) context.addIssue({ code: 'custom', params: { problem } });
    }),
    audio: audioChoiceSchema,
  });
}

export function valuesOf(
  message: MotivationMessage | undefined,
  suggestedDay: field.Day,
): Partial<MessageValues> {
  if (!message) return { userId: null, sendOn: suggestedDay, audio: undefined };
  const { userId, sendOn, audioUrl, durationSec } = message;
  return { userId, sendOn, audio: { source: audioUrl, durationSec } };
}
