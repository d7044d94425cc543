import { requestRecordingPermissionsAsync } from 'expo-audio';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { formatDuration } from '@/domain/duration';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { useMicrophoneOn } from '@/hooks/useMicrophoneOn';
import { useTask } from '@/hooks/useTask';
import { showToast } from '@/hooks/useToast';
import { pickAudio } from '@/services/pickers';

import { ClipBar } from '../ClipControls';
import { Button, Card, Field, Row } from '../ui';
import type { FormFieldProps } from './fieldProps';
import type { AudioChoice } from './mediaFields';
import { Recorder } from './Recorder';

/** Record or choose a clip, and listen back. */
export function FormAudio<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onChooseFile,
}: FormFieldProps<Values, Output> & { onChooseFile?: (fileName: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const chosen: AudioChoice | null | undefined = field.value;
  const player = useClipPlayer();
  // On iOS, stopping a clip closes the audio session just after a new recording has opened it.
  const listening = useStore(player.playback, ({ state }) => state === 'playing');
  const microphoneOn = useMicrophoneOn();
  const [recording, setRecording] = useState(false);

  function take(audio: AudioChoice | null): void {
    player.stop();
    setRecording(false);
    if (audio) field.onChange(audio);
  }

  const choose = useTask(pickAudio, {
    onDone: (audio) => {
      take(audio);
      if (audio) onChooseFile?.(audio.source.name);
    },
  });
  const record = useTask(() => requestRecordingPermissionsAsync(), {
    onDone: ({ granted }) => {
      player.stop();
      setRecording(granted);
      if (!granted) showToast(t('common.media.microphoneOff'), 'wrong');
    },
  });

  const recordLabel = t('common.media.record');
  const chooseLabel = t('common.media.chooseFile');
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Card padding="md">
        {chosen && !recording && (
          <ClipBar
            player={player}
            source={chosen.source}
            disabled={microphoneOn}
            title={t('common.media.listen')}
            caption={chosen.durationSec > 0 ? formatDuration(chosen.durationSec) : undefined}
          />
        )}
        {recording ? (
          <Recorder onDone={take} />
        ) : (
          <Row>
            <Button
              fill
              variant="secondary"
              icon="mic-outline"
              label={recordLabel}
              spokenLabel={`${recordLabel}: ${label}`}
              disabled={listening || microphoneOn}
              onPress={record.run}
            />
            <Button
              fill
              variant="secondary"
              icon="folder-open-outline"
              label={chooseLabel}
              spokenLabel={`${chooseLabel}: ${label}`}
              busy={choose.busy}
              disabled={microphoneOn}
              onPress={choose.run}
            />
          </Row>
        )}
      </Card>
    </Field>
  );
}
