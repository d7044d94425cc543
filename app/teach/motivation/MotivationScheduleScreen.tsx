import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import {
  Avatar,
  Badge,
  Button,
  EmptyState,
  Header,
  Illustration,
  List,
  ListRow,
  Loaded,
  Screen,
} from '@/components/ui';
import { useClass } from '@/contexts/classes';
import type { MotivationMessage } from '@/domain/documents/motivation';
import { formatDuration } from '@/domain/duration';
import { useDates } from '@/hooks/useDates';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';

import { PlayedBadge } from './PlayedBadge';
import { recipientName } from './recipient';
import { useIsSent, usePlayedCount, useSchedule } from './useSchedule';

export function MotivationScheduleScreen({
  navigation,
}: ScreenProps<'MotivationSchedule'>): ReactElement {
  const { t } = useTranslation();
  const schedule = useSchedule();
  const refresh = useRefreshScreen();
  return (
    <Screen
      header={<Header title={t('motivation.title')} subtitle={useClass().name} />}
      footer={
        <Button
          icon="add"
          label={t('motivation.newMessage')}
          onPress={() => navigation.navigate('MotivationMessage', {})}
        />
      }
    >
      <Loaded from={schedule}>
        {({ messages, learners }) => (
          <List
            items={messages}
            renderRow={(message) => (
              <MessageRow
                message={message}
                recipient={recipientName(message.userId, learners, t)}
                onPress={() => navigation.navigate('MotivationMessage', { messageId: message.id })}
              />
            )}
            onRefresh={refresh}
            empty={
              <EmptyState
                illustration="motivation"
                title={t('motivation.none')}
                hint={t('motivation.noneHint')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

type RowProps = { message: MotivationMessage; recipient: string; onPress: () => void };

function MessageRow({ message, recipient, onPress }: RowProps): ReactElement {
  const { t } = useTranslation();
  const day = useDates().withWeekday(message.sendOn);
  const sent = useIsSent(message);
  return (
    <ListRow
      title={recipient}
      subtitle={`${day} · ${formatDuration(message.durationSec)}`}
      leading={message.userId ? <Avatar name={recipient} /> : <Illustration name="learners" />}
      onPress={onPress}
    >
      {sent ? (
        <SentBadges message={message} />
      ) : (
        <Badge tone="reward" icon="time-outline" label={t('motivation.scheduled')} />
      )}
    </ListRow>
  );
}

function SentBadges({ message }: { message: MotivationMessage }): ReactElement {
  const { t } = useTranslation();
  const played = usePlayedCount(message).data;
  if (message.userId && played !== undefined) return <PlayedBadge played={played > 0} />;
  return (
    <>
      <Badge tone="right" icon="checkmark-circle" label={t('motivation.sent')} />
      {played !== undefined && <Badge icon="play" label={t('motivation.playedBy', { played })} />}
    </>
  );
}
