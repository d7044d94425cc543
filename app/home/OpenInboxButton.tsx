import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

export function OpenInboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="file-tray-outline"
      label={t('chat.openInbox')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Teach' })}
    />
  );
}
