import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Column, Field, Icon, ListRow, Notice, Row } from '@/components/ui';
import { formatDuration } from '@/domain/duration';
import { LIMITS, MEGABYTE } from '@/domain/limits';
import { useOnline } from '@/hooks/useOnline';
import { useTask } from '@/hooks/useTask';
import { isLink, type MediaSource } from '@/services/media';
import { pickVideo } from '@/services/pickers';

import type { LessonValues } from './lessonValues';
import { LinkButton } from './LinkButton';
import { VideoCheck, type VideoFault } from './VideoCheck';

type Props = {
  control: Control<LessonValues>;
  savedVideo: string | undefined;
  /** The video being checked. It becomes the field's value only once it has loaded. */
  candidate: MediaSource | null;
  onCandidate: (source: MediaSource | null) => void;
};

export function VideoField({ control, savedVideo, candidate, onCandidate }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { field, fieldState } = useController({ control, name: 'video' });
  const chosen: LessonValues['video'] | undefined = field.value;
  const [refusal, setRefusal] = useState<string>();

  function check(source: MediaSource | null): void {
    setRefusal(undefined);
    onCandidate(source);
  }

  function accept(durationSec: number): void {
    field.onChange({ source: candidate, durationSec });
    onCandidate(null);
  }

  function reasonFor(fault: VideoFault): string {
    if (typeof candidate !== 'string') return t('errors.wrongType.video');
    return online ? t(`lessonEditor.problems.${fault}`) : t('errors.noConnection');
  }

  function refuse(fault: VideoFault): void {
    setRefusal(reasonFor(fault));
    onCandidate(null);
  }

  const picking = useTask(pickVideo, { onDone: check });

  function choose(): void {
    setRefusal(undefined);
    picking.run();
  }

  return (
    <Field
      label={t('lessonEditor.video.label')}
      hint={t('lessonEditor.video.hint', { megabytes: LIMITS.uploadBytes.video / MEGABYTE })}
      error={candidate ? undefined : (refusal ?? fieldState.error?.message)}
    >
      <Column gap="sm">
        {candidate && (
          <VideoCheck
            source={candidate}
            onLoaded={accept}
            onFailed={refuse}
            onCancel={() => check(null)}
          />
        )}
        {chosen && !candidate && <ChosenVideo {...chosen} />}
        {savedVideo && chosen?.source !== savedVideo && (
          <Notice
            tone="reward"
            icon="information-circle"
            title={t('lessonEditor.video.replaced')}
          />
        )}
        <Row>
          <Button
            fill
            variant="secondary"
            icon="film-outline"
            label={t('lessonEditor.video.choose')}
            busy={picking.busy}
            disabled={candidate !== null}
            onPress={choose}
          />
          <LinkButton disabled={candidate !== null} onLink={check} />
        </Row>
      </Column>
    </Field>
  );
}

function ChosenVideo({ source, durationSec }: LessonValues['video']): ReactElement {
  const { t } = useTranslation();

  function name(): string {
    if (typeof source !== 'string') return source.name;
    return isLink(source) ? source : t('lessonEditor.video.uploaded');
  }

  return (
    <ListRow
      title={name()}
      subtitle={formatDuration(durationSec)}
      leading={<Icon name="checkmark-circle" tone="right" size={24} />}
    />
  );
}
