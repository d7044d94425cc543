import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button, Card, Column, Icon, Row, Text } from '@/components/ui';
import { useUser } from '@/contexts/session';
import { useStored } from '@/hooks/useStored';

import { useAskPermission, usePushPermission } from './usePushPermission';

/** Says what notifications are for before the system asks, which iOS does only once. */
export function NotificationPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useUser();
  const permission = usePushPermission();
  const askPermission = useAskPermission();
  const [answered, setAnswered] = useStored('notifications/promptAnswered', z.boolean(), false);
  if (answered || permission !== 'undetermined') return null;

  function accept(): void {
    setAnswered(true);
    askPermission();
  }

  return (
    <Card>
      <Row gap="md">
        <Icon name="notifications" tone="reward" size={28} />
        <Column gap="none" fill>
          <Text variant="strong">{t('notifications.promptTitle')}</Text>
          <Text variant="caption" tone="muted">
            {t(`notifications.purpose.${role}`)}
          </Text>
        </Column>
      </Row>
      <Row>
        <Button
          fill
          variant="quiet"
          label={t('notifications.notNow')}
          onPress={() => setAnswered(true)}
        />
        <Button fill variant="secondary" label={t('notifications.turnOn')} onPress={accept} />
      </Row>
    </Card>
  );
}
