import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipBar } from '@/components/ClipControls';
import {
  Avatar,
  Card,
  EmptyState,
  Header,
  List,
  ListRow,
  Loaded,
  Screen,
  SectionTitle,
} from '@/components/ui';
import { useClasses } from '@/contexts/classes';
import type { MotivationDelivery, MotivationMessage } from '@/domain/documents/motivation';
import type { User } from '@/domain/documents/people';
import { formatDuration } from '@/domain/duration';
import { compareNames } from '@/domain/names';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { useDates } from '@/hooks/useDates';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';

import { PlayedBadge } from './PlayedBadge';
import { canReach, recipientName } from './recipient';
import { useDeliveries } from './useSchedule';

type Props = { message: MotivationMessage; learners: User[] };

export function SentMessage({ message, learners }: Props): ReactElement {
  const { t } = useTranslation();
  const player = useClipPlayer();
  const day = useDates().withWeekday(message.sendOn);
  return (
    <Screen header={<Header title={recipientName(message.userId, learners, t)} subtitle={day} />}>
      <Card>
        <ClipBar
          player={player}
          source={message.audioUrl}
          title={t('common.media.listen')}
          caption={formatDuration(message.durationSec)}
        />
      </Card>
      <Loaded from={useDeliveries(message)}>
        {(deliveries) => (
          <Listeners message={message} deliveries={deliveries} learners={learners} />
        )}
      </Loaded>
    </Screen>
  );
}

function Listeners({
  message,
  deliveries,
  learners,
}: Props & { deliveries: MotivationDelivery[] }): ReactElement {
  const { t } = useTranslation();
  const { today } = useClasses();
  const hasRecipient = learners.length > 0 && canReach(message.userId, learners);
  const whyNobody = hasRecipient && message.sendOn === today ? 'onItsWay' : 'noRecipient';
  const listeners = deliveries
    .map(({ id, userId, played }) => ({ id, played, name: recipientName(userId, learners, t) }))
    .sort((first, second) => compareNames(first.name, second.name));
  const summary = t('motivation.playedOf', {
    played: listeners.filter(({ played }) => played).length,
    total: listeners.length,
  });
  return (
    <List
      items={listeners}
      header={listeners.length > 0 ? <SectionTitle title={summary} /> : undefined}
      renderRow={({ name, played }) => (
        <ListRow
          title={name}
          leading={<Avatar name={name} />}
          trailing={<PlayedBadge played={played} />}
        />
      )}
      onRefresh={useRefreshScreen()}
      empty={
        <EmptyState
          illustration="motivation"
          {...t(`motivation.${whyNobody}`, { returnObjects: true })}
        />
      }
    />
  );
}
