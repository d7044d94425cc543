import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OpenAssignmentCard } from '@/app/assignments/OpenAssignmentCard';
import type { ScreenProps } from '@/app/navigation/stack';
import { EmptyState, Header, Loaded, Screen, Scroll } from '@/components/ui';
import { useClasses } from '@/contexts/classes';
import { useUser } from '@/contexts/session';
import type { Thread } from '@/domain/documents/chat';

import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useMarkRead } from './useMarkRead';
import { useMessages, useUnsentMessages } from './useMessages';
import { useThread } from './useThread';
import { useThreadName } from './useThreadName';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  // A tapped notification can turn this screen to another thread, which has its own typed text.
  return <Conversation key={route.params.threadId} threadId={route.params.threadId} />;
}

function otherSideOf(thread: Thread, userId: string): Thread['kind'] | 'learner' {
  return userId === thread.learnerId ? thread.kind : 'learner';
}

function Conversation({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const { current } = useClasses();
  const thread = useThread(threadId);
  const withOwnTeacher = role === 'learner' && current && current.teacherId === thread?.teacherId;
  return (
    <Screen
      header={thread ? <ThreadHeader thread={thread} /> : <Header title={t('common.tabs.Chat')} />}
      footer={thread !== null && <Composer threadId={threadId} />}
    >
      {withOwnTeacher && <OpenAssignmentCard />}
      <Messages threadId={threadId} thread={thread} />
    </Screen>
  );
}

function ThreadHeader({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const otherSide = otherSideOf(thread, useUser().id);
  return <Header title={useThreadName(thread)} subtitle={t(`chat.roles.${otherSide}`)} />;
}

type MessagesProps = { threadId: string; thread: Thread | null | undefined };

function Messages({ threadId, thread }: MessagesProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useUser();
  const pages = useMessages(threadId);
  // Only the thread says which side a message is from.
  const messages = thread ? pages : { ...pages, data: undefined };
  const unsent = useUnsentMessages(threadId);
  useMarkRead(messages.data && thread);

  if (unsent.length > 0 || messages.data?.length)
    return <MessageList thread={thread} messages={messages} unsent={unsent} />;
  if (thread === null)
    return <EmptyState illustration="chat" title={t('chat.gone')} hint={t('chat.goneHint')} />;
  return (
    <Scroll>
      <Loaded from={messages}>
        {() => (
          <EmptyState
            illustration="chat"
            title={t('chat.noMessages')}
            hint={thread && t(`chat.invitation.${otherSideOf(thread, id)}`)}
          />
        )}
      </Loaded>
    </Scroll>
  );
}
