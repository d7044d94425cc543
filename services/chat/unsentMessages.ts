import { z } from 'zod/v3';

import { messageSchema } from '@/domain/documents/chat';

import type { Storage } from '../storage';

const UNSENT = 'chat/unsent/';

const unsentSchema = messageSchema
  .pick({ clientId: true, threadId: true, body: true, imageUrl: true })
  .extend({
    position: z.number(),
    /** Its file is held under the client id. `imageUrl` is null until it has been uploaded. */
    picture: z.object({ name: z.string(), mimeType: z.string(), bytes: z.number() }).nullable(),
    /** Its writer has given it up, and its uploaded picture is still to be removed. */
    discarded: z.boolean().optional(),
  });
export type UnsentMessage = z.infer<typeof unsentSchema>;

export function loadUnsent(storage: Storage): UnsentMessage[] {
  return storage
    .keysUnder(UNSENT)
    .flatMap((key) => unsentSchema.safeParse(storage.read(key)).data ?? [])
    .sort((first, second) => first.position - second.position);
}

export function storeUnsent(storage: Storage, message: UnsentMessage): Promise<void> {
  return storage.write(UNSENT + message.clientId, unsentSchema.parse(message));
}

export function removeUnsent(storage: Storage, { clientId }: UnsentMessage): Promise<void> {
  return storage.remove([UNSENT + clientId]);
}
