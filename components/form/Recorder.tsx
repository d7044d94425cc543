import { RecordingPresets, useAudioRecorder, useAudioRecorderState } from 'expo-audio';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services';
import { formatDuration } from '@/domain/duration';
import { useShowError } from '@/hooks/useErrors';
import { useMicrophoneOn } from '@/hooks/useMicrophoneOn';
import { useTask } from '@/hooks/useTask';
import { setAudioUse } from '@/services/audio';
import { checkFile } from '@/services/media';

import { Button } from '../ui';
import type { AudioChoice } from './mediaFields';

/** Records from the moment it is shown until its button is tapped. Null is a failed recording. */
export function Recorder({
  onDone,
}: {
  onDone: (audio: AudioChoice | null) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { files, reportError } = useServices();
  const showError = useShowError();
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  const seconds = useAudioRecorderState(recorder, 250).durationMillis / 1000;

  function fail(error: unknown): void {
    showError(error);
    onDone(null);
  }
  const failToStart = useEffectEvent(fail);

  useEffect(() => {
    setAudioUse({ others: 'doNotMix', recording: true })
      .then(() => recorder.prepareToRecordAsync())
      .then(() => recorder.record())
      .catch((error: unknown) => failToStart(error));
    // Left on, recording mode sends an iPhone's sound to the earpiece.
    return () => void setAudioUse({ others: 'duckOthers' }).catch(reportError);
  }, [recorder, reportError]);

  useEffect(() => {
    useMicrophoneOn.setState(true);
    return () => useMicrophoneOn.setState(false);
  }, []);

  async function finish(): Promise<AudioChoice> {
    await recorder.stop();
    if (!recorder.uri) throw new Error('The recorder made no file');
    const file = await files.describe(recorder.uri);
    checkFile(file, 'audio');
    return { source: file, durationSec: Math.max(1, Math.round(seconds)) };
  }
  const stop = useTask(finish, { onDone, onError: fail });

  return (
    <Button
      variant="danger"
      icon="stop-circle"
      label={t('common.media.stop', { time: formatDuration(seconds) })}
      busy={stop.busy || seconds === 0}
      onPress={stop.run}
    />
  );
}
