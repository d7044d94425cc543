import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipBar } from '@/components/ClipControls';
import { Card, Text } from '@/components/ui';
import type { DictationItem } from '@/domain/documents/practice';
import { formatDuration } from '@/domain/duration';
import { useClipPlayer } from '@/hooks/useClipPlayer';

import { useClipNumber } from './useClipNumber';

/** A whole transcript could push the results off the screen. */
const MOST_LINES = 4;

export function TranscriptCard({ item }: { item: DictationItem }): ReactElement {
  const { t } = useTranslation();
  const player = useClipPlayer();
  const number = useClipNumber(item);
  const title = number === null ? t('common.media.listen') : t('dictation.clip', { number });
  return (
    <Card>
      <ClipBar
        player={player}
        source={item.audioUrl}
        title={title}
        caption={formatDuration(item.durationSec)}
      />
      <Text numberOfLines={MOST_LINES}>{item.transcript}</Text>
    </Card>
  );
}
