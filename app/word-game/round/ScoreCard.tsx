import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CoinReward } from '@/components/Coins';
import { Badge, Card, Column, Illustration, ProgressRing, Row, Text } from '@/components/ui';
import { pendingCoins, type Round, summariseRound } from '@/domain/word-game/round';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWaitingActions } from '@/hooks/useOutbox';

const GOOD_SHARE = 0.6;

function praiseFor(share: number): 'perfect' | 'good' | 'keepGoing' {
  if (share === 1) return 'perfect';
  return share >= GOOD_SHARE ? 'good' : 'keepGoing';
}

export function ScoreCard({ round }: { round: Round }): ReactElement {
  const { t } = useTranslation();
  const { correctCount, coins } = summariseRound(round);
  const pending = pendingCoins(round, useWaitingActions('answer'));
  const total = round.questions.length;
  const praise = praiseFor(correctCount / total);
  const score = t('wordGame.summary.score', { correct: correctCount, total });
  useAnnouncement(score);

  return (
    <>
      {praise === 'perfect' && (
        <Column centered style={styles.celebration}>
          <Illustration name="celebrate" size={120} />
        </Column>
      )}
      <Card>
        <Row gap="lg">
          <ProgressRing
            size="large"
            tone={praise === 'keepGoing' ? 'accent' : 'right'}
            fraction={correctCount / total}
            label={`${correctCount}/${total}`}
          />
          <Column gap="xs" fill>
            <Text role="heading" variant="heading">
              {t(`wordGame.summary.${praise}`)}
            </Text>
            <Text tone="muted">{score}</Text>
          </Column>
        </Row>
        {coins > 0 && (
          <Row wrap>
            <CoinReward coins={coins} />
            {coins > pending && (
              <Badge
                tone="right"
                icon="checkmark-circle"
                label={t('wordGame.summary.confirmed', { coins: coins - pending })}
              />
            )}
            {pending > 0 && (
              <Badge
                icon="time-outline"
                label={t('wordGame.summary.pending', { coins: pending })}
              />
            )}
          </Row>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ celebration: { flexGrow: 1, justifyContent: 'center' } });
