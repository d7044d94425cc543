import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Chips, Sheet, Tappable, Text } from '@/components/ui';
import { RADIUS, SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import type { LessonPlayer } from './lessonPlayer';

const SPEEDS = [0.75, 1, 1.25, 1.5, 2];

export function SpeedButton({ player }: { player: LessonPlayer }): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const speed = useStore(player.state, (state) => state.speed);
  const [choosing, setChoosing] = useState(false);
  const title = t('videos.player.speed');
  const labelOf = (value: number): string => `${value.toLocaleString(i18n.language)}×`;

  function choose(value: number): void {
    player.setSpeed(value);
    setChoosing(false);
  }

  return (
    <>
      <Tappable
        aria-label={`${title}: ${labelOf(speed)}`}
        onPress={() => setChoosing(true)}
        style={styles.button}
      >
        <Text variant="label" maxFontSizeMultiplier={1}>
          {labelOf(speed)}
        </Text>
      </Tappable>
      <Sheet title={title} visible={choosing} onClose={() => setChoosing(false)}>
        <Chips
          choices={SPEEDS.map((value) => ({ value, label: labelOf(value) }))}
          value={speed}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    width: SIZE.tap,
    height: SIZE.tap,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.surface,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: theme.line,
  },
}));
