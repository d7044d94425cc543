import { getCalendars } from 'expo-localization';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';

import type { ScreenProps } from '@/app/navigation/stack';
import { FormChips, FormText } from '@/components/form';
import { Button, Header, Screen, Scroll } from '@/components/ui';
import { useClasses } from '@/contexts/classes';
import { useSession } from '@/contexts/session';
import { DEFAULT_TIME_ZONE } from '@/domain/classTime';
import { classSchema } from '@/domain/documents/people';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTask } from '@/hooks/useTask';
import { showToast } from '@/hooks/useToast';
import { useZodForm } from '@/hooks/useZodForm';
import { newId } from '@/services/newId';

import { timeZoneChoices } from './timeZoneChoices';

const formSchema = classSchema.pick({ name: true, timeZone: true });

export function ClassEditorScreen({ route }: ScreenProps<'ClassEditor'>): ReactElement {
  const { t } = useTranslation();
  const { database, uid } = useSession();
  const { all, choose } = useClasses();
  const edited = all.find(({ id }) => id === route.params.classId);
  const [id] = useState(() => edited?.id ?? newId());
  const { control, handleSubmit, formState } = useZodForm(formSchema, {
    name: edited?.name ?? '',
    timeZone: edited?.timeZone ?? DEFAULT_TIME_ZONE,
  });
  const leave = useLeaveGuard(formState.isDirty);
  const zones = timeZoneChoices(t('teach.classes.zones', { returnObjects: true }), [
    edited?.timeZone,
    getCalendars()[0].timeZone,
  ]);

  const save = useTask(
    (values: z.infer<typeof formSchema>) =>
      database.save('classes', { ...values, id, teacherId: uid }),
    {
      onDone: () => {
        if (!edited) choose(id);
        showToast(t('common.saved'));
        leave();
      },
    },
  );

  return (
    <Screen
      header={<Header title={t(edited ? 'teach.classes.edit' : 'teach.classes.new')} />}
      footer={<Button label={t('common.save')} busy={save.busy} onPress={handleSubmit(save.run)} />}
    >
      <Scroll>
        <FormText
          control={control}
          name="name"
          label={t('teach.classes.name')}
          hint={t('teach.classes.nameHint')}
          autoCapitalize="words"
        />
        <FormChips
          control={control}
          name="timeZone"
          label={t('teach.classes.timeZone')}
          hint={t('teach.classes.timeZoneHint')}
          choices={zones}
          wrap
        />
      </Scroll>
    </Screen>
  );
}
