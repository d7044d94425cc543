import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Column, ListRow, Text, UnreadCount } from '@/components/ui';
import { useUser } from '@/contexts/session';
import { unreadFor } from '@/domain/chat/sides';
import type { Thread } from '@/domain/documents/chat';
import type { Instant } from '@/domain/fields';
import { useDates } from '@/hooks/useDates';

import { useOpenThread } from './useThread';
import { useThreadName } from './useThreadName';

export function ThreadRow({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const openThread = useOpenThread();
  const name = useThreadName(thread);
  const unread = unreadFor(useUser().id, thread);
  const { lastMessageAt } = thread;
  return (
    <ListRow
      title={name}
      subtitle={previewText(thread, t)}
      leading={<Avatar name={name} />}
      trailing={lastMessageAt === null ? null : <Activity at={lastMessageAt} unread={unread} />}
      onPress={() => openThread(thread)}
    />
  );
}

function previewText({ kind, lastMessage }: Thread, t: TFunction): string {
  if (!lastMessage) return t(`chat.invitation.${kind}`);
  if (lastMessage.kind === 'reminder')
    return t('chat.reminder.preview', { title: lastMessage.preview });
  return lastMessage.preview || t('chat.picture');
}

function Activity({ at, unread }: { at: Instant; unread: number }): ReactElement {
  const dates = useDates();
  const day = dates.dayOf(at);
  return (
    <Column gap="xs" style={styles.activity}>
      <Text variant="caption" tone={unread > 0 ? 'accent' : 'muted'}>
        {day === dates.today ? dates.time(at) : dates.relative(day)}
      </Text>
      <UnreadCount count={unread} />
    </Column>
  );
}

const styles = StyleSheet.create({ activity: { alignItems: 'flex-end' } });
