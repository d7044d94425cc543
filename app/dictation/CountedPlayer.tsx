import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { replaysLeft } from '@/domain/dictation/draft';
import { useClipPlayer, usePlayback } from '@/hooks/useClipPlayer';

import { PlayerCard } from '../clips/PlayerCard';
import type { DictationClip } from './useDictationClips';

const PLAY_BUTTON_SIZE = 68;

type Props = { clip: DictationClip; plays: number; onPlay: () => void };

/** Stops offering the clip once its replays are used up. The last play can still be paused. */
export function CountedPlayer({ clip, plays, onPlay }: Props): ReactElement {
  const { t } = useTranslation();
  const player = useClipPlayer(onPlay);
  const { state } = usePlayback(player, clip.item.audioUrl);
  const count = replaysLeft(plays);
  return (
    <PlayerCard
      player={player}
      source={clip.item.audioUrl}
      size={PLAY_BUTTON_SIZE}
      title={t('dictation.clip', { number: clip.number })}
      caption={
        plays === 0
          ? t('dictation.firstPlay', { replays: count })
          : t('dictation.replaysLeft', { count })
      }
      disabled={count === 0 && state === 'idle'}
    />
  );
}
