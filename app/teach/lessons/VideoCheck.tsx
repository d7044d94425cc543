import { useVideoPlayer, type VideoPlayerStatus, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton, ListRow } from '@/components/ui';
import { OVERLAY, RADIUS } from '@/constants/theme';
import { PATIENCE_MS } from '@/services/connection';
import type { MediaSource } from '@/services/media';

export type VideoFault = 'unplayable' | 'noAnswer';

type Props = {
  source: MediaSource;
  onLoaded: (durationSec: number) => void;
  onFailed: (fault: VideoFault) => void;
  onCancel: () => void;
};

/** Opens the video in the player that learners will use, to see that it loads and how long it is. */
export function VideoCheck({ source, onLoaded, onFailed, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const player = useVideoPlayer(typeof source === 'string' ? source : source.uri);
  const giveUp = useEffectEvent(() => onFailed('noAnswer'));
  const judge = useEffectEvent((status: VideoPlayerStatus) => {
    const hasLength = Number.isFinite(player.duration) && player.duration > 0;
    if (status === 'error') onFailed('unplayable');
    if (status === 'readyToPlay' && hasLength) onLoaded(Math.max(1, Math.round(player.duration)));
  });

  useEffect(() => {
    const patience = setTimeout(() => giveUp(), PATIENCE_MS);
    // The length can become known before the player is ready, or after.
    const listeners = [
      player.addListener('statusChange', ({ status }) => judge(status)),
      player.addListener('sourceLoad', () => judge(player.status)),
    ];
    judge(player.status);
    return () => {
      clearTimeout(patience);
      for (const listener of listeners) listener.remove();
    };
  }, [player]);

  return (
    <ListRow
      title={t('lessonEditor.video.checking')}
      leading={
        <View aria-hidden style={styles.frame}>
          <VideoView player={player} nativeControls={false} style={styles.picture} />
          <ActivityIndicator color={OVERLAY.text} style={StyleSheet.absoluteFill} />
        </View>
      }
      trailing={
        <IconButton icon="close" variant="quiet" label={t('common.cancel')} onPress={onCancel} />
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.sm, backgroundColor: OVERLAY.video, overflow: 'hidden' },
  picture: { width: 44, height: 44 },
});
