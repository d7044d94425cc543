import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useUser } from '@/contexts/session';
import { askToConfirm } from '@/hooks/useConfirmation';

import { useAccountDeletion } from './AccountDeletion';

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const deletion = useAccountDeletion();

  async function ask(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('profile.deletion.question'),
      body: t(`profile.deletion.warning.${role}`),
      action: t('profile.deletion.action'),
      destructive: true,
    });
    if (confirmed) deletion.run();
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('profile.deletion.label')}
      busy={deletion.busy}
      onPress={ask}
    />
  );
}
