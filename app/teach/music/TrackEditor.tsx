import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';

import { DeleteButton } from '@/components/DeleteButton';
import { audioChoiceSchema, FormAudio, FormText, SaveButton } from '@/components/form';
import { Header, Screen, Scroll } from '@/components/ui';
import { useSession } from '@/contexts/session';
import { type MusicTrack, musicTrackSchema } from '@/domain/documents/wordGame';
import { LIMITS, MEGABYTE } from '@/domain/limits';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSavedFiles } from '@/hooks/useSavedFiles';
import { showToast } from '@/hooks/useToast';
import { type PathFor, useUploadTask } from '@/hooks/useUploadTask';
import { useZodForm } from '@/hooks/useZodForm';
import { newId } from '@/services/newId';

const formSchema = musicTrackSchema.pick({ title: true }).extend({ audio: audioChoiceSchema });

/** Without a track, it adds one. */
export function TrackEditor({ track }: { track?: MusicTrack }): ReactElement {
  const { t } = useTranslation();
  const { uid, database, media } = useSession();
  const [id] = useState(() => track?.id ?? newId());
  const { control, handleSubmit, formState, getValues, setValue } = useZodForm(formSchema, {
    title: track?.title ?? '',
    audio: track && { source: track.url, durationSec: track.durationSec },
  });
  const leave = useLeaveGuard(formState.isDirty);

  function suggestTitle(fileName: string): void {
    if (getValues('title') !== '') return;
    setValue('title', fileName.replace(/\.\w+$/, ''), { shouldValidate: true });
  }

  async function saveTrack(
    { title, audio }: z.infer<typeof formSchema>,
    pathFor: PathFor,
  ): Promise<void> {
    await database.save('musicTracks', {
      id,
      ownerId: uid,
      title,
      url: await pathFor(audio.source, 'audio'),
      durationSec: audio.durationSec,
      deleted: false,
    });
    showToast(t('common.saved'));
  }
  const save = useUploadTask(saveTrack, {
    changes: ['musicTracks'],
    savedFiles: useSavedFiles('musicTracks', track, ({ url }) => [url]),
    onDone: leave,
  });

  async function remove(): Promise<void> {
    await database.remove('musicTracks', id);
    media.discard([track?.url]);
  }

  return (
    <Screen
      header={
        <Header title={t(track ? 'music.editor.editTitle' : 'music.editor.newTitle')}>
          {track && (
            <DeleteButton
              question={t('music.editor.deletion', { returnObjects: true })}
              remove={remove}
              changes={['musicTracks']}
              onDeleted={leave}
            />
          )}
        </Header>
      }
      footer={<SaveButton task={save} onPress={handleSubmit(save.run)} />}
    >
      <Scroll>
        <FormAudio
          control={control}
          name="audio"
          label={t('music.editor.audio')}
          hint={t('music.editor.audioHint', { megabytes: LIMITS.uploadBytes.audio / MEGABYTE })}
          onChooseFile={suggestTitle}
        />
        <FormText control={control} name="title" label={t('music.editor.name')} />
      </Scroll>
    </Screen>
  );
}
