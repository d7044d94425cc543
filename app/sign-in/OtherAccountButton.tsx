import { signOut } from 'firebase/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useTask } from '@/hooks/useTask';

export function OtherAccountButton(): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const leave = useTask(() => signOut(firebase.auth));
  return <Button variant="quiet" label={t('signIn.otherAccount')} onPress={leave.run} />;
}
