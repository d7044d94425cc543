import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { percentOf } from '@/domain/percent';
import { useMicrophoneOn } from '@/hooks/useMicrophoneOn';
import type { Upload } from '@/hooks/useUploadTask';

import { Button, Column, IconButton, ProgressBar, Row, Text } from '../ui';

type Props = { task: Upload & { busy: boolean }; label?: string; onPress: () => void };

/** While a file goes up, it gives way to the upload's progress and a way to cancel. */
export function SaveButton({ task, label, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const microphoneOn = useMicrophoneOn();
  if (task.progress === null)
    return (
      <Button
        label={label ?? t('common.save')}
        busy={task.busy}
        disabled={microphoneOn}
        onPress={onPress}
      />
    );
  return (
    <Row gap="md">
      <Column gap="sm" fill>
        <Text variant="strong">
          {t('common.media.uploading', { percent: percentOf(task.progress, 1) })}
        </Text>
        <ProgressBar fraction={task.progress} />
      </Column>
      <IconButton icon="close" label={t('common.media.cancelUpload')} onPress={task.cancel} />
    </Row>
  );
}
