import { signOut } from 'firebase/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { askToConfirm } from '@/hooks/useConfirmation';
import { useTask } from '@/hooks/useTask';

import { useReleasePush } from '../notifications/useReleasePush';
import { DELETION_REQUESTED } from './AccountDeletion';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { firebase, mediaCache, reportError } = useServices();
  const { outbox, chatOutbox, storage } = useSession();
  const releasePush = useReleasePush();

  const leave = useTask(async () => {
    await Promise.all([
      releasePush(),
      storage.dropCache(),
      mediaCache.clear().catch(reportError),
      // A deletion that never reached the server must not take the unsent work with it now.
      storage.remove([DELETION_REQUESTED]).catch(reportError),
    ]);
    await signOut(firebase.auth);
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
