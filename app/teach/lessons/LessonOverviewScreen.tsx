import { useNavigation } from '@react-navigation/native';
import { where } from 'firebase/firestore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { MissingLesson } from '@/app/videos/MissingLesson';
import { Thumbnail } from '@/app/videos/Thumbnail';
import { DeleteButton } from '@/components/DeleteButton';
import {
  Button,
  Card,
  Header,
  IconButton,
  Screen,
  Scroll,
  SectionTitle,
  Text,
} from '@/components/ui';
import { useSession } from '@/contexts/session';
import type { Lesson } from '@/domain/documents/videos';

import { AssignmentRow } from '../tracking/AssignmentRow';
import { useClassVideos } from './useClassVideos';

export function LessonOverviewScreen({
  navigation,
  route,
}: ScreenProps<'LessonOverview'>): ReactElement {
  const { t } = useTranslation();
  const { lessonId } = route.params;
  const videos = useClassVideos();
  const lesson = videos.data?.lessons.find(({ id }) => id === lessonId);
  const assigned = videos.data?.assigned.filter((entry) => entry.lesson.id === lessonId) ?? [];
  if (!lesson) return <MissingLesson lessonId={lessonId} videos={videos} />;

  return (
    <Screen
      header={
        <Header title={t('videos.lesson')} subtitle={t(`videos.topics.${lesson.topic}`)}>
          <IconButton
            icon="create-outline"
            label={t('lessonEditor.editLesson')}
            onPress={() => navigation.navigate('LessonEditor', { lessonId })}
          />
          <DeleteLesson lesson={lesson} />
        </Header>
      }
      footer={
        <Button
          icon="calendar-outline"
          label={t('lessonEditor.assignment.new')}
          onPress={() => navigation.navigate('AssignLesson', { lessonId })}
        />
      }
    >
      <Scroll onRefresh={videos.refetch}>
        <Card padding="md">
          <Thumbnail lesson={lesson} wide />
          <Text variant="heading">{lesson.title}</Text>
          <Button
            variant="secondary"
            icon="play"
            label={t('lessonEditor.preview')}
            onPress={() => navigation.navigate('Lesson', { lessonId })}
          />
        </Card>
        <SectionTitle title={t('lessonEditor.assignment.section')} />
        {assigned.map((entry) => (
          <AssignmentRow key={entry.assignment.id} {...entry} />
        ))}
        {assigned.length === 0 && <Text tone="muted">{t('lessonEditor.assignment.none')}</Text>}
      </Scroll>
    </Screen>
  );
}

function DeleteLesson({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, media } = useSession();

  // The lesson goes last, so that a deletion which failed half-way can be made again.
  async function remove(): Promise<void> {
    const assignments = await database.list('videoAssignments', [
      where('classId', '==', lesson.classId),
      where('lessonId', '==', lesson.id),
    ]);
    await Promise.all(assignments.map(({ id }) => database.remove('videoAssignments', id)));
    await database.remove('lessons', lesson.id);
    media.discard([lesson.videoUrl, lesson.thumbUrl]);
  }

  return (
    <DeleteButton
      label={t('lessonEditor.deleteLesson')}
      question={t('lessonEditor.delete', { returnObjects: true })}
      remove={remove}
      changes={['lessons', 'videoAssignments']}
      onDeleted={() => navigation.goBack()}
    />
  );
}
