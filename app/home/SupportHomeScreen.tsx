import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen, Skeleton } from '@/components/ui';

export function SupportHomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.tabs.Home')} leave="none" />}>
      <Skeleton />
    </Screen>
  );
}
