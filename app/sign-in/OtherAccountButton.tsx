import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useSession } from '@/contexts/session';
import { useTask } from '@/hooks/useTask';

export function OtherAccountButton(): ReactElement {
  const { t } = useTranslation();
  const leave = useTask(useSession().signOut);
  return <Button variant="quiet" label={t('signIn.otherAccount')} onPress={leave.run} />;
}
