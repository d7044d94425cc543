import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Column, IconButton, Row } from '@/components/ui';

import { type LessonPlayer, SKIP_SEC } from './lessonPlayer';
import { SeekBar } from './SeekBar';
import { SpeedButton } from './SpeedButton';

export function Controls({ player }: { player: LessonPlayer }): ReactElement {
  const { t } = useTranslation();
  const { playing, phase } = useStore(player.state);
  return (
    <Column gap="none">
      <SeekBar player={player} />
      <Row spread>
        <SpeedButton player={player} />
        <IconButton
          icon="play-back"
          label={t('videos.player.back', { seconds: SKIP_SEC })}
          onPress={() => player.seekBy(-SKIP_SEC)}
        />
        <IconButton
          variant="primary"
          size={60}
          icon={playing ? 'pause' : 'play'}
          label={t(playing ? 'videos.player.pause' : 'videos.player.play')}
          onPress={() => player.toggle()}
        />
        <IconButton
          icon="play-forward"
          label={t('videos.player.forward', { seconds: SKIP_SEC })}
          onPress={() => player.seekBy(SKIP_SEC)}
        />
        <IconButton
          icon="expand"
          label={t('videos.player.fullscreen')}
          disabled={phase === 'loading' || phase === 'failed'}
          onPress={() => player.setFullscreen(true)}
        />
      </Row>
    </Column>
  );
}
