import { VideoView } from 'expo-video';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Picture } from '@/components/Picture';
import { Button, Column, Icon, Text } from '@/components/ui';
import { OVERLAY, SPACE } from '@/constants/theme';
import { useShowError } from '@/hooks/useErrors';
import { useOnline } from '@/hooks/useOnline';
import { themedStyles } from '@/hooks/useTheme';

import type { LessonPlayer } from './lessonPlayer';

const IN_LANDSCAPE = { enable: true, orientation: 'landscape' } as const;

/** The picture, from edge to edge. A tap on it plays or pauses. */
export function Stage({ player }: { player: LessonPlayer }): ReactElement {
  const styles = useStyles();
  const showError = useShowError();
  const { video, phase, fullscreen } = useStore(player.state);
  const view = useRef<VideoView>(null);

  useEffect(() => {
    if (!fullscreen) return;
    view.current?.enterFullscreen().catch((error: unknown) => {
      player.setFullscreen(false);
      showError(error);
    });
  }, [fullscreen, player, showError]);

  useEffect(() => {
    // Fullscreen would hide the retry button.
    if (fullscreen && phase === 'failed') view.current?.exitFullscreen().catch(showError);
  }, [fullscreen, phase, showError]);

  return (
    <View style={styles.edgeToEdge}>
      <View style={styles.stage}>
        {video && (
          <VideoView
            ref={view}
            player={video}
            nativeControls={fullscreen}
            allowsVideoFrameAnalysis={false}
            contentFit="contain"
            fullscreenOptions={IN_LANDSCAPE}
            onFullscreenExit={() => player.setFullscreen(false)}
            style={styles.layer}
          />
        )}
        {phase === 'loading' && <Picture source={player.lesson.thumbUrl} style={styles.layer} />}
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => player.toggle()}
          style={StyleSheet.absoluteFill}
        />
        <Hindrance player={player} />
      </View>
    </View>
  );
}

/** Says why there is no picture. */
function Hindrance({ player }: { player: LessonPlayer }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const phase = useStore(player.state, (state) => state.phase);
  if (phase === 'ready') return null;
  if (!online) {
    return (
      <Column centered gap="xs" aria-live="polite" style={[styles.layer, styles.message]}>
        <Icon name="cloud-offline-outline" tone="muted" size={40} />
        <Text variant="subheading" centered>
          {t('videos.player.offline')}
        </Text>
        <Text variant="caption" tone="muted" centered>
          {t('videos.player.offlineHint')}
        </Text>
      </Column>
    );
  }
  if (phase === 'failed') {
    return (
      <Column centered aria-live="polite" style={[styles.layer, styles.message]}>
        <Icon name="videocam-off-outline" tone="muted" size={40} />
        <Button icon="refresh" label={t('common.media.failed')} onPress={() => player.play()} />
      </Column>
    );
  }
  return (
    <ActivityIndicator
      size="large"
      color={OVERLAY.text}
      aria-label={t('common.loading')}
      style={[styles.layer, styles.waiting]}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  edgeToEdge: { marginHorizontal: -SPACE.lg },
  stage: { width: '100%', aspectRatio: 16 / 9, backgroundColor: OVERLAY.video },
  layer: { position: 'absolute', width: '100%', height: '100%', borderRadius: 0 },
  message: { justifyContent: 'center', padding: SPACE.lg, backgroundColor: theme.card[0] },
  waiting: { backgroundColor: OVERLAY.scrim },
}));
