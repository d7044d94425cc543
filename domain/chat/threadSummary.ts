import type { Message, Thread } from '../documents/chat';
import { addresseeOf } from './sides';

const PREVIEW_CHARACTERS = 120;

type Preview = Omit<NonNullable<Thread['lastMessage']>, 'senderId'>;
type Summary = Pick<Thread, 'lastMessage' | 'lastMessageAt' | 'learnerUnread' | 'staffUnread'>;

export function previewOf({
  body,
  imageUrl,
  reminder,
}: Pick<Message, 'body' | 'imageUrl' | 'reminder'>): Preview {
  if (reminder) return { kind: 'reminder', preview: reminder.title };
  // Cut by code point, as half an emoji is not valid text.
  const characters = [...body.replace(/\s+/g, ' ').trim()];
  const preview = characters.slice(0, PREVIEW_CHARACTERS).join('');
  return { kind: imageUrl ? 'image' : 'text', preview };
}

export function threadSummary(
  thread: Pick<Thread, 'learnerId'>,
  latest: Message | undefined,
  unread: Pick<Message, 'senderId'>[],
): Summary {
  const staffUnread = unread.filter((message) => addresseeOf(message, thread) === 'staff').length;
  return {
    lastMessage: latest ? { ...previewOf(latest), senderId: latest.senderId } : null,
    lastMessageAt: latest?.createdAt ?? null,
    learnerUnread: unread.length - staffUnread,
    staffUnread,
  };
}
