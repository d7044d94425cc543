import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipBar } from '@/components/ClipControls';
import { Card, Text } from '@/components/ui';
import type { DictationItem } from '@/domain/documents/practice';
import { useClipPlayer } from '@/hooks/useClipPlayer';

import { useClipNumber } from './useClipNumber';

export function TranscriptCard({ item }: { item: DictationItem }): ReactElement {
  const { t } = useTranslation();
  const player = useClipPlayer();
  const number = useClipNumber(item);
  const title = number === null ? t('common.media.listen') : t('dictation.clip', { number });
  return (
    <Card>
      <Text selectable>{item.transcript}</Text>
      <ClipBar player={player} source={item.audioUrl} title={title} />
    </Card>
  );
}
