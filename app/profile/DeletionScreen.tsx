import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, Scroll } from '@/components/ui';

import { OtherAccountButton } from '../sign-in/OtherAccountButton';
import { useAccountDeletion } from './AccountDeletion';

/** Shown from the moment the user's document is gone until the rest of the account is too. */
export function DeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const { busy, run } = useAccountDeletion();
  const stage = busy ? 'running' : 'stopped';
  return (
    <Screen
      footer={
        <>
          <Button label={t(`profile.deletion.${stage}.button`)} busy={busy} onPress={run} />
          {!busy && <OtherAccountButton />}
        </>
      }
    >
      <Scroll>
        <EmptyState
          icon="trash-outline"
          title={t(`profile.deletion.${stage}.title`)}
          hint={t(`profile.deletion.${stage}.hint`)}
        />
      </Scroll>
    </Screen>
  );
}
