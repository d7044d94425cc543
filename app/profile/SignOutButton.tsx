import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { askToConfirm } from '@/hooks/useConfirmation';
import { useTask } from '@/hooks/useTask';
import { DELETION_REQUESTED } from '@/services/clearUpAfter';

import { useReleasePush } from '../notifications/useReleasePush';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const { outbox, chatOutbox, storage, signOut } = useSession();
  const releasePush = useReleasePush();

  const leave = useTask(async () => {
    await releasePush();
    // A deletion that never reached the server must not take the unsent work with it now.
    await storage.remove([DELETION_REQUESTED]).catch(reportError);
    await signOut();
  });

  async function ask(): Promise<void> {
    const hasUnsentWork =
      outbox.state.getState().entries.length > 0 || chatOutbox.state.getState().unsent.length > 0;
    const confirmed = await askToConfirm({
      title: t('profile.signOut.question'),
      body: t(hasUnsentWork ? 'profile.signOut.unsent' : 'profile.signOut.hint'),
      action: t('profile.signOut.action'),
    });
    if (confirmed) leave.run();
  }

  return (
    <Button
      variant="secondary"
      icon="log-out-outline"
      label={t('profile.signOut.label')}
      busy={leave.busy}
      onPress={ask}
    />
  );
}
