import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button, Column, Notice, SectionTitle, SwitchRow } from '@/components/ui';
import { useUser } from '@/contexts/session';
import { useTask } from '@/hooks/useTask';

import { useAskPermission, usePushPermission } from './usePushPermission';
import { useSwitches } from './useSwitches';

const LEARNER_TOPICS = ['reminders', 'motivation', 'chat'] as const;
const STAFF_TOPICS = ['chat'] as const;

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const topics = useUser().role === 'learner' ? LEARNER_TOPICS : STAFF_TOPICS;
  const [switches, setSwitches] = useSwitches();
  return (
    <Column gap="sm">
      <SectionTitle title={t('notifications.title')} />
      <HowToEnable />
      {topics.map((topic) => (
        <SwitchRow
          key={topic}
          label={t(`notifications.topics.${topic}.label`)}
          hint={t(`notifications.topics.${topic}.hint`)}
          value={switches[topic]}
          onChange={(on) => setSwitches({ ...switches, [topic]: on })}
        />
      ))}
    </Column>
  );
}

function HowToEnable(): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useUser();
  const permission = usePushPermission();
  const askPermission = useAskPermission();
  const openSettings = useTask(() => Linking.openSettings());
  if (permission === undefined || permission === 'granted') return null;

  const denied = permission === 'denied';
  return (
    <>
      <Notice
        tone="reward"
        icon="notifications-off-outline"
        title={t('notifications.off')}
        body={denied ? t('notifications.howToEnable') : t(`notifications.purpose.${role}`)}
      />
      <Button
        variant="secondary"
        label={t(denied ? 'notifications.openSettings' : 'notifications.turnOn')}
        onPress={denied ? openSettings.run : askPermission}
      />
    </>
  );
}
