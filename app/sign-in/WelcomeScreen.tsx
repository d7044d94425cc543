import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';

import { FormChips, FormText, LEVEL_CHOICES } from '@/components/form';
import { Button, Column, Header, Illustration, Screen, Scroll } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { callableInputs } from '@/domain/callables';
import { useLanguage } from '@/hooks/useLanguage';
import { useTask } from '@/hooks/useTask';
import { useZodForm } from '@/hooks/useZodForm';

import { OtherAccountButton } from './OtherAccountButton';

const formSchema = callableInputs.register.pick({ displayName: true, level: true });

/** Asks for a name and a level, the first time someone signs in. */
export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { callServer } = useSession();
  const [language] = useLanguage();
  const { control, handleSubmit } = useZodForm(formSchema, {
    displayName: firebase.auth.currentUser?.displayName ?? '',
    level: 'A1',
  });
  const level = useWatch({ control, name: 'level' });
  const register = useTask((values: z.infer<typeof formSchema>) =>
    callServer('register', { ...values, language }),
  );

  return (
    <Screen
      header={<Header title={t('signIn.welcome')} leave="none" />}
      footer={
        <Button
          label={t('common.continue')}
          busy={register.busy}
          onPress={handleSubmit(register.run)}
        />
      }
    >
      <Scroll>
        <Column centered>
          <Illustration name="book" size={96} />
        </Column>
        <FormText
          control={control}
          name="displayName"
          label={t('signIn.name')}
          hint={t('signIn.welcomeHint')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormChips
          control={control}
          name="level"
          label={t('signIn.level')}
          hint={t(`signIn.levels.${level}`)}
          choices={LEVEL_CHOICES}
        />
        <Column fill />
        <OtherAccountButton />
      </Scroll>
    </Screen>
  );
}
