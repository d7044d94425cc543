import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/form';
import { Button, Header, Screen, Scroll } from '@/components/ui';
import { useSession, useUser } from '@/contexts/session';
import { type CallableInput, callableInputs } from '@/domain/callables';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTask } from '@/hooks/useTask';
import { useZodForm } from '@/hooks/useZodForm';

export function NameEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { callServer } = useSession();
  const { displayName, role } = useUser();
  const { control, handleSubmit, formState } = useZodForm(callableInputs.rename, { displayName });
  const leave = useLeaveGuard(formState.isDirty);
  const rename = useTask((name: CallableInput<'rename'>) => callServer('rename', name), {
    changes: ['leaderboard'],
    onDone: leave,
  });
  const submit = handleSubmit(rename.run);

  return (
    <Screen
      header={<Header title={t('profile.changeName')} />}
      footer={<Button label={t('common.save')} busy={rename.busy} onPress={submit} />}
    >
      <Scroll>
        <FormText
          control={control}
          name="displayName"
          label={t('signIn.name')}
          hint={t(role === 'learner' ? 'profile.nameHint' : 'profile.staffNameHint')}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          onSubmitEditing={() => submit()}
        />
      </Scroll>
    </Screen>
  );
}
