import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import { FormAudio, FormDay, SaveButton } from '@/components/form';
import { Header, Screen, Scroll } from '@/components/ui';
import { useClass, useClasses } from '@/contexts/classes';
import { useSession } from '@/contexts/session';
import type { MotivationMessage } from '@/domain/documents/motivation';
import type { User } from '@/domain/documents/people';
import { suggestedSendDay } from '@/domain/motivation/schedule';
import { useClock } from '@/hooks/useClock';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSavedFiles } from '@/hooks/useSavedFiles';
import { showToast } from '@/hooks/useToast';
import { type PathFor, useUploadTask } from '@/hooks/useUploadTask';
import { useZodForm } from '@/hooks/useZodForm';
import { refusalOf } from '@/services/errors';
import { newId } from '@/services/newId';

import { messageFormSchema, type MessageValues, valuesOf } from './messageValues';
import { RecipientField } from './RecipientField';

type Props = { message?: MotivationMessage; learners: User[] };

export function MessageForm({ message, learners }: Props): ReactElement {
  const { t } = useTranslation();
  const { database, media } = useSession();
  const { today, timeZone } = useClasses();
  const suggestedDay = useClock((now) => suggestedSendDay(now, timeZone));
  const { id: classId, teacherId } = useClass();
  const [id] = useState(() => message?.id ?? newId());
  const { control, formState, handleSubmit, trigger } = useZodForm(
    messageFormSchema(today, learners),
    valuesOf(message, suggestedDay),
    t('motivation.problems', { returnObjects: true }),
  );
  const leave = useLeaveGuard(formState.isDirty);

  async function schedule({ audio, ...fields }: MessageValues, pathFor: PathFor): Promise<void> {
    await database.save('motivationMessages', {
      ...fields,
      id,
      classId,
      teacherId,
      audioUrl: await pathFor(audio.source, 'audio'),
      durationSec: Math.round(audio.durationSec),
    });
  }

  const save = useUploadTask(schedule, {
    changes: ['motivationMessages'],
    savedFiles: useSavedFiles('motivationMessages', message, ({ audioUrl }) => [audioUrl]),
    onDone: () => {
      showToast(t('common.saved'));
      leave();
    },
  });

  async function remove(): Promise<void> {
    await database.remove('motivationMessages', id).catch((error: unknown) => {
      // The rules cannot tell whose a message was once it is gone, so they refuse a second try.
      if (refusalOf(error) !== 'notAllowed') throw error;
    });
    media.discard([message?.audioUrl]);
  }

  return (
    <Screen
      header={
        <Header title={t(message ? 'motivation.editMessage' : 'motivation.newMessage')}>
          {message && (
            <DeleteButton
              label={t('motivation.deleteLabel')}
              question={t('motivation.delete', { returnObjects: true })}
              remove={remove}
              changes={['motivationMessages']}
              onDeleted={leave}
            />
          )}
        </Header>
      }
      footer={
        <SaveButton task={save} label={t('motivation.schedule')} onPress={handleSubmit(save.run)} />
      }
    >
      <Scroll>
        <Controller
          control={control}
          name="userId"
          render={({ field, fieldState }) => (
            <RecipientField
              learners={learners}
              userId={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormDay
          control={control}
          name="sendOn"
          label={t('motivation.sendOn')}
          hint={t('motivation.sendOnHint')}
          earliest={today}
          onPick={() => void trigger('sendOn')}
        />
        <FormAudio control={control} name="audio" label={t('motivation.audio')} />
      </Scroll>
    </Screen>
  );
}
