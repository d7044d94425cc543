import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextCards } from '@/components/TextCards';
import { Header, Screen, Scroll } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';
import { privacyNotice } from '@/legal/privacyNotice';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const [language] = useLanguage();
  return (
    <Screen header={<Header title={t('profile.privacy')} />}>
      <Scroll>
        <TextCards sections={privacyNotice[language]} />
      </Scroll>
    </Screen>
  );
}
