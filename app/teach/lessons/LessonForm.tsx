import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormChips, FormPicture, FormText, SaveButton } from '@/components/form';
import { Header, Screen, Scroll, Text } from '@/components/ui';
import { useClass } from '@/contexts/classes';
import { useSession } from '@/contexts/session';
import { type Lesson, TOPICS } from '@/domain/documents/videos';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSavedFiles } from '@/hooks/useSavedFiles';
import { showToast } from '@/hooks/useToast';
import { type PathFor, useUploadTask } from '@/hooks/useUploadTask';
import { useZodForm } from '@/hooks/useZodForm';
import type { MediaSource } from '@/services/media';
import { newId } from '@/services/newId';

import { type LessonValues, lessonValuesSchema, valuesOf } from './lessonValues';
import { VideoField } from './VideoField';

export function LessonForm({ lesson }: { lesson: Lesson | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useSession();
  const schoolClass = useClass();
  const isNew = lesson === undefined;
  const [id] = useState(() => lesson?.id ?? newId());
  const [candidate, setCandidate] = useState<MediaSource | null>(null);
  const { control, handleSubmit, formState } = useZodForm(lessonValuesSchema, valuesOf(lesson));
  const leave = useLeaveGuard(formState.isDirty);

  async function store(
    { video, thumbnail, ...texts }: LessonValues,
    pathFor: PathFor,
  ): Promise<void> {
    const content = {
      ...texts,
      videoUrl: await pathFor(video.source, 'video'),
      thumbUrl: thumbnail && (await pathFor(thumbnail, 'image')),
      durationSec: video.durationSec,
    };
    if (!isNew) return database.update('lessons', id, content);
    const classId = schoolClass.id;
    return database.save('lessons', {
      ...content,
      id,
      classId,
      publishedAt: Date.now(),
      deleted: false,
    });
  }

  const save = useUploadTask(store, {
    changes: ['lessons'],
    savedFiles: useSavedFiles('lessons', lesson, ({ videoUrl, thumbUrl }) => [videoUrl, thumbUrl]),
    onDone: () => {
      showToast(t('common.saved'));
      leave();
      if (isNew) navigation.navigate('LessonOverview', { lessonId: id });
    },
  });

  return (
    <Screen
      header={
        <Header
          title={t(isNew ? 'lessonEditor.newLesson' : 'lessonEditor.editLesson')}
          subtitle={schoolClass.name}
        />
      }
      footer={
        <>
          <SaveButton
            task={{ ...save, busy: save.busy || candidate !== null }}
            onPress={handleSubmit(save.run)}
          />
          {save.progress !== null && (
            <Text variant="caption" tone="muted">
              {t('lessonEditor.keepOpen')}
            </Text>
          )}
        </>
      }
    >
      <Scroll>
        <FormText control={control} name="title" label={t('lessonEditor.title')} />
        <VideoField
          control={control}
          savedVideo={lesson?.videoUrl}
          candidate={candidate}
          onCandidate={setCandidate}
        />
        <FormChips
          control={control}
          name="topic"
          label={t('lessonEditor.topic')}
          choices={TOPICS.map((value) => ({ value, label: t(`videos.topics.${value}`) }))}
        />
        <FormPicture control={control} name="thumbnail" label={t('lessonEditor.thumbnail')} />
        <FormText
          multiline
          control={control}
          name="notes"
          label={t('videos.notes')}
          hint={t('lessonEditor.notesHint')}
        />
      </Scroll>
    </Screen>
  );
}
