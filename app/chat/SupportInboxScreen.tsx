import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '@/components/ui';

import { StaffThreads } from './StaffThreads';

export function SupportInboxScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t('chat.inbox')} subtitle={t('chat.newestFirst')} leave="none" />}
    >
      <StaffThreads emptyHint={t('chat.emptyInboxHint')} />
    </Screen>
  );
}
