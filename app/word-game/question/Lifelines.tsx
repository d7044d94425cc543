import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Tappable, Text } from '@/components/ui';
import { DISABLED_OPACITY, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { type Help, isLifelineUsed, type Round } from '@/domain/word-game/round';
import { useJustAppeared } from '@/hooks/useJustAppeared';
import { themedStyles } from '@/hooks/useTheme';

const LIFELINES = [
  { help: 'audience', icon: 'people' },
  { help: 'phone', icon: 'call' },
] as const;

type Props = { round: Round; onAsk: (help: Help) => void };

export function Lifelines({ round, onAsk }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const justAppeared = useJustAppeared();
  return (
    <Row>
      {LIFELINES.map(({ help, icon }) => {
        const used = isLifelineUsed(round, help);
        return (
          <Tappable
            key={help}
            disabled={used || justAppeared}
            onPress={() => onAsk(help)}
            style={[styles.lifeline, used && styles.used]}
          >
            <Icon name={icon} tone="accent" size={18} />
            <Text variant="label" tone="accent" style={styles.label}>
              {t(`wordGame.lifelines.${help}`)}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  lifeline: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
  used: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, fontSize: 14 },
}));
