import type { User } from '@/domain/documents/people';
import type { PushTarget } from '@/domain/pushTarget';

export type PushContent = { title: string; body: string; target: PushTarget };

export type Push = PushContent & { token: string; channel: NonNullable<User['pushChannel']> };

/** Rejects when the push failed for any reason other than a token that will never work again. */
export type PushSender = (push: Push) => Promise<'sent' | 'deadToken'>;
