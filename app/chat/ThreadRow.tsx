import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, Column, ListRow, Text, UnreadCount } from '@/components/ui';
import { useUser } from '@/contexts/session';
import { authorFor, unreadFor } from '@/domain/chat/sides';
import type { Thread } from '@/domain/documents/chat';
import type { Instant } from '@/domain/fields';
import { useDates } from '@/hooks/useDates';

import { useDayName } from './useDayName';
import { useIsSending, useUnsentMessages } from './useMessages';
import { useOpenThread } from './useThread';
import { useThreadName } from './useThreadName';

export function ThreadRow({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const openThread = useOpenThread();
  const name = useThreadName(thread);
  const userId = useUser().id;
  const unsent = useUnsentMessages(thread.id);
  const sending = useIsSending(thread.id);
  const unread = unreadFor(userId, thread);
  const { lastMessageAt } = thread;
  return (
    <ListRow
      title={name}
      subtitle={previewFor(userId, thread, t)}
      leading={<Avatar name={name} />}
      trailing={lastMessageAt === null ? null : <Activity at={lastMessageAt} unread={unread} />}
      onPress={() => openThread(thread)}
    >
      {unsent.length > 0 && !sending && (
        <Badge
          icon="alert-circle"
          tone="wrong"
          label={t('chat.unsent', { count: unsent.length })}
        />
      )}
    </ListRow>
  );
}

function previewFor(userId: string, thread: Thread, t: TFunction): string {
  const { kind, lastMessage } = thread;
  if (!lastMessage) return t(`chat.invitation.${kind}`);
  if (lastMessage.kind === 'reminder') {
    const coversUnread = userId !== thread.learnerId && thread.staffUnread > 0;
    return coversUnread
      ? t('chat.wroteToYou')
      : t('chat.reminder.preview', { title: lastMessage.preview });
  }

  const text = lastMessage.preview || t('chat.picture');
  const author = authorFor(userId, lastMessage, thread);
  return author === 'otherSide' ? text : `${t(`chat.authors.${author}`)}: ${text}`;
}

function Activity({ at, unread }: { at: Instant; unread: number }): ReactElement {
  const dates = useDates();
  const day = dates.dayOf(at);
  const date = useDayName(day) ?? dates.short(day);
  return (
    <Column gap="xs" style={styles.activity}>
      <Text variant="caption" tone={unread > 0 ? 'accent' : 'muted'}>
        {day === dates.today ? dates.time(at) : date}
      </Text>
      <UnreadCount count={unread} />
    </Column>
  );
}

const styles = StyleSheet.create({ activity: { alignItems: 'flex-end' } });
