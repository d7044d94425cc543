import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, List, Loaded, NotLoaded, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useSession } from '@/contexts/session';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';

import { ScoreRow } from './ScoreRow';
import { type Period, useOwnPlace, useScores } from './useLeaderboard';

const MOSTLY_IN_VIEW = { itemVisiblePercentThreshold: 60 };

/** The class in order, with the learner's own row pinned below while it is out of view. */
export function Ranking({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const { uid } = useSession();
  const scores = useScores(period);
  const place = useOwnPlace(period).data;
  const refresh = useRefreshScreen();
  const [indexesInView, setIndexesInView] = useState<(number | null)[]>();

  const ownIndex = scores.data?.findIndex(({ id }) => id === uid) ?? -1;
  const ownRowInView = indexesInView?.includes(ownIndex) ?? ownIndex >= 0;

  return (
    <Loaded from={scores}>
      {(ranked) => (
        <>
          <Text variant="caption" tone="muted">
            {t(`leaderboard.${period}.rule`)}
          </Text>
          <List
            items={ranked}
            renderRow={(score, index) => <ScoreRow score={score} rank={index + 1} />}
            empty={
              <EmptyState
                illustration="trophy"
                title={t(`leaderboard.${period}.empty`)}
                hint={t(`leaderboard.${period}.emptyHint`)}
              />
            }
            onRefresh={refresh}
            footer={scores.nextPage && <NotLoaded from={scores.nextPage} compact />}
            onEndReached={scores.nextPage?.refetch}
            viewabilityConfig={MOSTLY_IN_VIEW}
            onViewableItemsChanged={({ viewableItems }) =>
              setIndexesInView(viewableItems.map(({ index }) => index))
            }
          />
          {place && !ownRowInView && (
            <View style={styles.pinned}>
              <ScoreRow score={place.score} rank={place.rank} />
            </View>
          )}
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ pinned: { paddingBottom: SPACE.md } });
