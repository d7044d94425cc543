import { memo, type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACE, tint } from '@/constants/theme';
import { type Coins, useCoins } from '@/hooks/useOutbox';
import { themedStyles } from '@/hooks/useTheme';

import { Icon, Illustration, Row, Text } from './ui';

/** The balance, with pending coins beside it. `compact` adds them in and marks that with a clock. */
export function CoinCounter({ compact }: { compact?: boolean }): ReactElement {
  // The answer that earned the coins is marked first.
  return <Balance {...useDeferredValue(useCoins())} compact={compact} />;
}

const Balance = memo(function Balance({
  confirmed,
  pending,
  compact,
}: Coins & { compact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const balanceText = t('common.coins', { count: confirmed });
  const pendingText = t('common.pending', { coins: pending });
  return (
    <Row
      accessible
      gap="xs"
      aria-label={pending > 0 ? `${balanceText}, ${pendingText}` : balanceText}
      style={styles.pill}
    >
      <Illustration name="coin" size={22} />
      <Text variant="subheading" tone="reward">
        {compact ? confirmed + pending : confirmed}
      </Text>
      {pending > 0 && compact && <Icon name="time-outline" tone="muted" size={14} />}
      {pending > 0 && !compact && (
        <Text variant="caption" tone="muted">
          {pendingText}
        </Text>
      )}
    </Row>
  );
});

/** What something earns, or has earned. */
export function CoinReward({ coins }: { coins: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      gap="xs"
      aria-label={`+${t('common.coins', { count: coins })}`}
      style={styles.pill}
    >
      <Illustration name="coin" size={22} />
      <Text variant="subheading" tone="reward">
        +{coins}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  pill: {
    minHeight: 36,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.round,
    backgroundColor: tint(theme.reward),
  },
}));
