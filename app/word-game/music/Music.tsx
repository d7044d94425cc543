import { memo, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconName, Sheet } from '@/components/ui';
import { showToast } from '@/hooks/useToast';

import { MusicList } from './MusicList';
import type { MusicStatus } from './musicPlayer';
import { useMusic } from './useMusic';

const ICONS: Record<MusicStatus, IconName> = {
  off: 'musical-notes-outline',
  loading: 'musical-notes',
  ready: 'musical-notes',
  failed: 'alert-circle-outline',
};

/** The game's music, with the header button that opens its list. */
export const Music = memo(function Music({ dipped }: { dipped: boolean }): ReactElement {
  const { t } = useTranslation();
  const music = useMusic(dipped);
  const [list, setList] = useState<'unseen' | 'open' | 'closed'>('unseen');
  const failedUnseen = music.status === 'failed' && list === 'unseen';

  useEffect(() => {
    if (failedUnseen) showToast(`${t('music.title')}: ${t('common.media.failed')}`, 'wrong');
  }, [failedUnseen, t]);

  return (
    <>
      <IconButton
        icon={ICONS[music.status]}
        label={t('music.title')}
        onPress={() => setList('open')}
      />
      <Sheet title={t('music.title')} visible={list === 'open'} onClose={() => setList('closed')}>
        <MusicList music={music} />
      </Sheet>
    </>
  );
});
