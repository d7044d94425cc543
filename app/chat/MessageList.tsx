import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Column, Loaded, Text } from '@/components/ui';
import { scrolling } from '@/components/ui/scrolling';
import { SPACE } from '@/constants/theme';
import { useUser } from '@/contexts/session';
import { authorFor } from '@/domain/chat/sides';
import type { Message, Thread } from '@/domain/documents/chat';
import { useDates } from '@/hooks/useDates';
import type { UnsentMessage } from '@/services/chat/unsentMessages';

import { OlderButton } from './OlderButton';
import { ReminderCard } from './ReminderCard';
import { SentBubble } from './SentBubble';
import { UnsentBubble } from './UnsentBubble';
import { useDayName } from './useDayName';
import type { Paged } from './usePages';

// A new message moves the list only for someone who is already at its newest end.
const HOLD_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

type Props = {
  thread: Thread | null | undefined;
  messages: Paged<Message>;
  unsent: UnsentMessage[];
};

export function MessageList({ thread, messages, unsent }: Props): ReactElement {
  const { id: userId } = useUser();
  const list = useRef<FlatList>(null);

  // Firestore lists a write before the server has it, so a message stays unsent until confirmed.
  const unsentIds = new Set(unsent.map(({ clientId }) => clientId));
  const sent = (messages.data ?? []).filter(({ clientId }) => !unsentIds.has(clientId));
  const latestOwn = sent.find(({ senderId }) => senderId === userId);

  const justWrittenId = unsent[0]?.clientId;
  useEffect(() => {
    if (justWrittenId) list.current?.scrollToOffset({ offset: 0 });
  }, [justWrittenId]);

  function renderRow(message: Message | UnsentMessage, index: number): ReactElement | null {
    if (!('createdAt' in message)) return <UnsentBubble message={message} />;
    if (!thread) return null;
    return (
      <>
        <DayLabel message={message} previous={sent[index - unsent.length + 1]} />
        {message.reminder ? (
          <ReminderCard reminder={message.reminder} />
        ) : (
          <SentBubble
            message={message}
            author={authorFor(userId, message, thread)}
            showsReceipt={message === latestOwn}
          />
        )}
      </>
    );
  }

  return (
    <FlatList<Message | UnsentMessage>
      ref={list}
      inverted
      data={[...unsent, ...sent]}
      keyExtractor={({ clientId }) => clientId}
      renderItem={({ item, index }) => (
        <Column gap="sm" style={styles.row}>
          {renderRow(item, index)}
        </Column>
      )}
      ListFooterComponent={
        <Loaded from={messages} compact>
          {() => <OlderButton older={messages.older} />}
        </Loaded>
      }
      onEndReached={() => messages.older.load('scroll')}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={HOLD_PLACE}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      style={scrolling.area}
      contentContainerStyle={scrolling.content}
    />
  );
}

type DayLabelProps = { message: Message; previous: Message | undefined };

function DayLabel({ message, previous }: DayLabelProps): ReactElement | null {
  const { dayOf, withWeekday } = useDates();
  const day = dayOf(message.createdAt);
  const name = useDayName(day);
  if (previous && dayOf(previous.createdAt) === day) return null;
  return (
    <Text variant="label" tone="muted" centered style={styles.row}>
      {name ?? withWeekday(day)}
    </Text>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACE.sm } });
