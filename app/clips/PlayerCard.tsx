import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipBar } from '@/components/ClipControls';
import { Card, Tappable, Text } from '@/components/ui';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { ClipPlayer } from '@/services/clipPlayer';

const SLOW_RATE = 0.75;

export function PlayerCard(bar: Omit<ComponentProps<typeof ClipBar>, 'trailing'>): ReactElement {
  return (
    <Card padding="md">
      <ClipBar {...bar} trailing={<SlowSwitch player={bar.player} />} />
    </Card>
  );
}

function SlowSwitch({ player }: { player: ClipPlayer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [slow, setSlow] = useState(false);

  function toggle(): void {
    player.setRate(slow ? 1 : SLOW_RATE);
    setSlow(!slow);
  }

  return (
    <Tappable
      role="switch"
      aria-checked={slow}
      aria-label={t('clips.slowSpoken')}
      onPress={toggle}
      style={[styles.pill, slow && styles.on]}
    >
      <Text variant="label" tone={slow ? 'onAccent' : 'text'}>
        {t('clips.slow')}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  pill: {
    minHeight: SIZE.tap,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: theme.line,
  },
  on: { backgroundColor: theme.accent, borderColor: theme.accent },
}));
