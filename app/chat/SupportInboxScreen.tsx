import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen, Skeleton } from '@/components/ui';

export function SupportInboxScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.tabs.Teach')} leave="none" />}>
      <Skeleton />
    </Screen>
  );
}
