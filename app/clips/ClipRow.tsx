import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, ListRow } from '@/components/ui';
import { RADIUS, SIZE, tint } from '@/constants/theme';
import { type ClipProgress, isPass } from '@/domain/clips/progress';
import { COINS_FOR_PRACTICE } from '@/domain/coins/rewards';
import type { PracticeResult } from '@/domain/documents/practice';
import { formatDuration } from '@/domain/duration';
import { useTheme } from '@/hooks/useTheme';

const ROUTES = { dictation: 'Dictation', listening: 'Listening' } as const;

type Props = Pick<PracticeResult, 'kind' | 'itemId'> &
  Pick<ClipProgress, 'bestPct' | 'rewardedToday'> & { title: string; durationSec: number };

// The list stays mounted under an exercise, whose result must not wait for every row to redraw.
export const ClipRow = memo(function ClipRow({
  kind,
  itemId,
  title,
  durationSec,
  bestPct,
  rewardedToday,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const score = bestPct === null ? t('clips.notTried') : t('clips.best', { value: bestPct });
  return (
    <ListRow
      title={title}
      subtitle={`${formatDuration(durationSec)} · ${score}`}
      leading={<PassMark passed={isPass(bestPct ?? 0)} />}
      trailing={
        rewardedToday ? (
          <Badge
            tone="reward"
            icon="star"
            label={t('clips.earnedToday', { coins: COINS_FOR_PRACTICE })}
          />
        ) : undefined
      }
      onPress={() => navigation.navigate(ROUTES[kind], { itemId })}
    />
  );
});

function PassMark({ passed }: { passed: boolean }): ReactElement {
  const tone = passed ? 'right' : 'accent';
  const backgroundColor = tint(useTheme()[tone]);
  return (
    <View style={[styles.mark, { backgroundColor }]}>
      <Icon name={passed ? 'checkmark' : 'volume-medium'} tone={tone} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: SIZE.tap,
    height: SIZE.tap,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});
