import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipBar } from '@/components/ClipControls';
import { Badge, Card, Loaded } from '@/components/ui';
import { useSession } from '@/contexts/session';
import { daysBetween } from '@/domain/classTime';
import type { MotivationDelivery } from '@/domain/documents/motivation';
import { formatDuration } from '@/domain/duration';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { useDates } from '@/hooks/useDates';

import { useLatestDeliveries } from './useLatestDeliveries';
import { usePlays } from './usePlays';

const DAYS_IN_WEEK = 7;

export function MotivationCard(): ReactElement {
  const { isPlayed, markPlayed } = usePlays();
  return (
    <Loaded from={useLatestDeliveries()} compact>
      {(deliveries) =>
        deliveries.map((delivery) => (
          <Message
            key={delivery.id}
            delivery={delivery}
            played={isPlayed(delivery)}
            onPlay={() => markPlayed(delivery)}
          />
        ))
      }
    </Loaded>
  );
}

type Props = { delivery: MotivationDelivery; played: boolean; onPlay: () => void };

function Message({ delivery, played, onPlay }: Props): ReactElement {
  const { t } = useTranslation();
  const { media } = useSession();
  const dates = useDates();
  const player = useClipPlayer(onPlay);
  const { audioUrl, sendOn, durationSec } = delivery;
  const isRecent = daysBetween(sendOn, dates.today) < DAYS_IN_WEEK;
  const day = isRecent ? dates.weekday(sendOn) : dates.short(sendOn);

  useEffect(() => {
    if (!played) void media.keepAhead([audioUrl]);
  }, [audioUrl, media, played]);

  return (
    <Card>
      <ClipBar
        player={player}
        source={audioUrl}
        title={t('motivation.fromTeacher')}
        caption={`${day} · ${formatDuration(durationSec)}`}
        trailing={!played && <Badge tone="accent" label={t('motivation.new')} />}
      />
    </Card>
  );
}
