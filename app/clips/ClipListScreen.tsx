import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoinCounter } from '@/components/Coins';
import { EmptyState, Header, List, Loaded, Screen, Text } from '@/components/ui';
import { useUser } from '@/contexts/session';
import type { ClipProgress } from '@/domain/clips/progress';
import { COINS_FOR_PRACTICE, PRACTICE_PASS_PCT } from '@/domain/coins/rewards';
import type { Clip, PracticeResult } from '@/domain/documents/practice';
import type { Loadable } from '@/hooks/loadable';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';

import { ClipRow } from './ClipRow';
import { useKeepClips } from './useKeepClips';

type Props<Item extends Clip> = {
  kind: PracticeResult['kind'];
  clips: Loadable<ClipProgress<Item>[]>;
  titleOf: (clip: ClipProgress<Item>) => string;
  /** Shown above the clips. */
  lead?: ReactElement;
};

export function ClipListScreen<Item extends Clip>({
  kind,
  clips,
  titleOf,
  lead,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const { level } = useUser();
  const refresh = useRefreshScreen();
  useKeepClips(`${kind}Items`);

  const introduction = (
    <>
      {lead}
      <Text variant="caption" tone="muted">
        {t('clips.rewardRule', { pass: PRACTICE_PASS_PCT, coins: COINS_FOR_PRACTICE })}
      </Text>
    </>
  );

  return (
    <Screen
      header={
        <Header title={t(`${kind}.title`)} subtitle={t('clips.level', { level })}>
          <CoinCounter compact />
        </Header>
      }
    >
      <Loaded from={clips}>
        {(loaded) => (
          <List
            items={loaded}
            onRefresh={refresh}
            header={loaded.length > 0 ? introduction : undefined}
            empty={
              <EmptyState
                illustration={kind}
                title={t('clips.empty')}
                hint={t('clips.emptyHint')}
              />
            }
            renderRow={(clip) => (
              <ClipRow
                kind={kind}
                itemId={clip.id}
                title={titleOf(clip)}
                durationSec={clip.item.durationSec}
                bestPct={clip.bestPct}
                rewardedToday={clip.rewardedToday}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
