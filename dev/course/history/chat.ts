import { newSupportThread, newTeacherThread } from '@/domain/chat/newThreads';
import { threadSummary } from '@/domain/chat/threadSummary';
import { HOUR_MS } from '@/domain/classTime';
import type { Message, Thread } from '@/domain/documents/chat';
import type { Instant } from '@/domain/fields';

import { CHATS } from '../content/chats';
import { type Person, SUPPORT, TEACHER } from '../content/people';

const READ_AFTER_MS = 60_000;

function messagesIn(thread: Thread, now: Instant): Message[] {
  const chat = CHATS.find(
    ({ learnerId, kind }) => learnerId === thread.learnerId && kind === thread.kind,
  );
  const senderIds = { learner: thread.learnerId, staff: thread.teacherId ?? SUPPORT.id };
  return (chat?.lines ?? []).map(({ from, hoursAgo, body, unread }, index) => {
    const id = `${thread.id}-${index + 1}`;
    const createdAt = now - Math.round(hoursAgo * HOUR_MS);
    return {
      id,
      threadId: thread.id,
      clientId: id,
      senderId: senderIds[from],
      body,
      imageUrl: null,
      reminder: null,
      createdAt,
      readAt: unread ? null : createdAt + READ_AFTER_MS,
    };
  });
}

function withSummary(thread: Thread, now: Instant): Thread {
  const messages = messagesIn(thread, now);
  const unread = messages.filter(({ readAt }) => readAt === null);
  return { ...thread, ...threadSummary(thread, messages.at(-1), unread) };
}

export function chatHistory(
  learner: Person,
  now: Instant,
): { threads: Thread[]; messages: Message[] } {
  const threads = [newTeacherThread(learner, TEACHER), newSupportThread(learner)];
  return {
    threads: threads.map((thread) => withSummary(thread, now)),
    messages: threads.flatMap((thread) => messagesIn(thread, now)),
  };
}
