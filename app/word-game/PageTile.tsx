import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/ui';
import { useUser } from '@/contexts/session';

import { useGameEntrance } from './useGameEntrance';

export function PageTile(): ReactElement {
  const { t } = useTranslation();
  const { currentPage } = useUser();
  const { note, enter } = useGameEntrance();
  return (
    <Tile
      illustration="book"
      title={t('common.page', { page: currentPage })}
      caption={note ?? t('wordGame.play')}
      onPress={enter}
    />
  );
}
