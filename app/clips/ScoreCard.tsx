import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CoinReward } from '@/components/Coins';
import { Badge, Card, Column, ProgressRing, Row, Text } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { isPass } from '@/domain/clips/progress';
import { COINS_FOR_PRACTICE, PRACTICE_PASS_PCT } from '@/domain/coins/rewards';
import { useAfterFirstDraw } from '@/hooks/useAfterFirstDraw';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWaitingActions } from '@/hooks/useOutbox';

import type { SavedAttempt } from './useSaveAttempt';

type Props = {
  attempt: SavedAttempt;
  /** The count behind the percentage, in plain words. */
  summary: string;
};

/** The card holds its place from the first frame, which is left to the answers beneath it. */
export function ScoreCard(props: Props): ReactElement {
  const drawn = useAfterFirstDraw();
  return <Card style={styles.card}>{drawn && <Score {...props} />}</Card>;
}

function Score({ attempt, summary }: Props): ReactElement {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const passed = isPass(attempt.accuracyPct);
  const score = t('common.percent', { value: attempt.accuracyPct });

  useEffect(() => {
    const { Success, Warning } = NotificationFeedbackType;
    notificationAsync(passed ? Success : Warning).catch(reportError);
  }, [passed, reportError]);
  useAnnouncement(`${score}. ${summary}`);

  return (
    <Column gap="sm" centered style={styles.score}>
      <ProgressRing
        size="large"
        tone={passed ? 'right' : 'wrong'}
        fraction={attempt.accuracyPct / 100}
        label={score}
      />
      <Text variant="strong" centered>
        {summary}
      </Text>
      <Reward {...attempt} />
    </Column>
  );
}

function Reward({ actionId, accuracyPct, coins }: SavedAttempt): ReactElement {
  const { t } = useTranslation();
  const pending = useWaitingActions('dictation', 'listening').some(({ id }) => id === actionId);
  if (coins > 0) {
    return (
      <Row>
        <CoinReward coins={coins} />
        {pending && <Badge icon="time-outline" label={t('clips.pending')} />}
      </Row>
    );
  }
  return (
    <Text variant="caption" tone="muted" centered>
      {isPass(accuracyPct)
        ? t('clips.alreadyEarned', { coins: COINS_FOR_PRACTICE })
        : t('clips.belowPass', { pass: PRACTICE_PASS_PCT, coins: COINS_FOR_PRACTICE })}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 228 },
  score: { flexGrow: 1, justifyContent: 'center' },
});
