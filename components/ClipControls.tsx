import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlayback } from '@/hooks/useClipPlayer';
import type { ClipPlayer, Playback } from '@/services/clipPlayer';
import type { MediaSource } from '@/services/media';

import { Column, IconButton, type IconName, ProgressBar, Row, Text } from './ui';

export const PLAYBACK_ICONS: Record<Playback['state'], IconName> = {
  idle: 'play',
  loading: 'play',
  playing: 'pause',
  paused: 'play',
  failed: 'refresh',
};

type PlayButtonProps = {
  player: ClipPlayer;
  source: MediaSource;
  title: string;
  size?: number;
  disabled?: boolean;
};

function PlayButton({ player, source, title, size, disabled }: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const { state } = usePlayback(player, source);
  const action = t(state === 'playing' ? 'common.media.pause' : 'common.media.play', {
    name: title,
  });
  return (
    <IconButton
      variant="primary"
      icon={PLAYBACK_ICONS[state]}
      label={state === 'failed' ? t('common.media.failed') : action}
      busy={state === 'loading'}
      size={size}
      disabled={disabled}
      onPress={() => player.toggle(source)}
    />
  );
}

type ClipBarProps = PlayButtonProps & { caption?: string; trailing?: ReactNode };

/** A play button with the clip's title and progress. */
export function ClipBar({ caption, trailing, ...button }: ClipBarProps): ReactElement {
  const { t } = useTranslation();
  const { state, positionSec, durationSec } = usePlayback(button.player, button.source);
  const failed = state === 'failed';
  return (
    <Row gap="md">
      <PlayButton {...button} />
      <Column gap="xs" fill>
        <Text variant="strong" numberOfLines={2}>
          {button.title}
        </Text>
        <ProgressBar fraction={durationSec > 0 ? positionSec / durationSec : 0} />
        {failed && (
          <Text variant="caption" tone="wrong" aria-live="polite">
            {t('common.media.failed')}
          </Text>
        )}
        {caption && !failed ? (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}
