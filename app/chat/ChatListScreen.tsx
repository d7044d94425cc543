import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Header,
  IconButton,
  List,
  Loaded,
  Notice,
  Screen,
  Scroll,
} from '@/components/ui';
import { useClasses } from '@/contexts/classes';
import { useUser } from '@/contexts/session';
import type { Thread } from '@/domain/documents/chat';

import { StaffThreads } from './StaffThreads';
import { ThreadRow } from './ThreadRow';
import { useFollowedThreads } from './useFollowedThreads';

export function ChatListScreen(): ReactElement {
  const { role } = useUser();
  if (role === 'learner') return <LearnerChats />;
  return role === 'teacher' ? <TeacherChats /> : <SupportChats />;
}

/** Their teacher, then support, then any former teacher with whom they have talked. */
function inLearnerOrder(threads: Thread[], teacherId: string | undefined): Thread[] {
  const withTeachers = threads.filter(({ kind }) => kind === 'teacher');
  return [
    ...withTeachers.filter((thread) => thread.teacherId === teacherId),
    ...threads.filter(({ kind }) => kind === 'support'),
    ...withTeachers.filter((thread) => thread.teacherId !== teacherId && thread.lastMessage),
  ];
}

function LearnerChats(): ReactElement {
  const { t } = useTranslation();
  const { current } = useClasses();
  return (
    <Screen header={<Header title={t('common.tabs.Chat')} leave="none" />}>
      <Loaded from={useFollowedThreads()}>
        {(threads) => (
          <Scroll>
            {inLearnerOrder(threads, current?.teacherId).map((thread) => (
              <ThreadRow key={thread.id} thread={thread} />
            ))}
            {!current && (
              <Notice
                icon="hourglass-outline"
                tone="muted"
                title={t('chat.teacherLater')}
                body={t('chat.teacherLaterHint')}
              />
            )}
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}

function TeacherChats(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newChat = useClasses().current
    ? { label: t('chat.newChat'), onPress: () => navigation.navigate('NewChat') }
    : undefined;
  return (
    <Screen
      header={
        <Header title={t('common.tabs.Chat')} leave="none">
          {newChat && <IconButton icon="create-outline" variant="primary" {...newChat} />}
        </Header>
      }
    >
      <StaffThreads emptyHint={t('chat.noChatsHint')} emptyAction={newChat} />
    </Screen>
  );
}

function SupportChats(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allRead = (
    <EmptyState
      illustration="celebrate"
      title={t('chat.allRead')}
      hint={t('chat.allReadHint')}
      action={{
        label: t('chat.openInbox'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Teach' }),
      }}
    />
  );
  return (
    <Screen
      header={<Header title={t('common.tabs.Chat')} subtitle={t('chat.unreadOnly')} leave="none" />}
    >
      <Loaded from={useFollowedThreads()}>
        {(threads) => (
          <List
            items={threads}
            renderRow={(thread) => <ThreadRow thread={thread} />}
            empty={allRead}
          />
        )}
      </Loaded>
    </Screen>
  );
}
