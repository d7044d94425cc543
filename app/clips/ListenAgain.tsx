import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClipPlayer } from '@/hooks/useClipPlayer';

import { PlayerCard } from './PlayerCard';

/** After the result, plays are not counted. */
export function ListenAgain({ audioUrl }: { audioUrl: string }): ReactElement {
  const { t } = useTranslation();
  return <PlayerCard player={useClipPlayer()} source={audioUrl} title={t('clips.listenAgain')} />;
}
