import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Row, Text } from '@/components/ui';
import { SIZE, SPACE } from '@/constants/theme';
import { formatDuration } from '@/domain/duration';
import { useTheme } from '@/hooks/useTheme';

import { PlayedParts } from '../PlayedParts';
import { type LessonPlayer, SKIP_SEC } from './lessonPlayer';

const SPOKEN_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider whose track shows the parts played. A screen reader moves it ten seconds at a time. */
export function SeekBar({ player }: { player: LessonPlayer }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { positionSec, played } = useStore(player.log.timeline);
  const [drag, setDrag] = useState<{ from: number; to: number } | null>(null);
  const { durationSec } = player.lesson;
  const time = formatDuration(drag?.to ?? positionSec);

  function drop(seconds: number): void {
    player.seekTo(seconds);
    setDrag(null);
  }

  return (
    <Row
      gap="xs"
      accessible
      role="slider"
      aria-label={t('videos.player.position')}
      aria-valuetext={`${time} / ${formatDuration(durationSec)}`}
      accessibilityActions={SPOKEN_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        player.seekBy(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
      }
    >
      <Text variant="caption" tone="muted" style={styles.time}>
        {time}
      </Text>
      <View aria-hidden style={styles.bar}>
        <View style={styles.track}>
          <PlayedParts ranges={played} durationSec={durationSec} />
        </View>
        <Slider
          tapToSeek
          value={drag?.from ?? positionSec}
          maximumValue={durationSec}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={theme.text}
          onSlidingStart={(to) => setDrag({ from: positionSec, to })}
          onValueChange={(to) => setDrag((held) => held && { ...held, to })}
          onSlidingComplete={drop}
          style={styles.slider}
        />
      </View>
      <Text variant="caption" tone="muted" style={styles.time}>
        {formatDuration(durationSec)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, justifyContent: 'center' },
  track: { position: 'absolute', left: SPACE.md, right: SPACE.md },
  slider: { height: SIZE.tap },
  time: { fontVariant: ['tabular-nums'] },
});
