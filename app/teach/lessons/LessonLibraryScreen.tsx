import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { Thumbnail } from '@/app/videos/Thumbnail';
import {
  Badge,
  Button,
  EmptyState,
  Header,
  List,
  ListRow,
  Loaded,
  Screen,
  SearchField,
} from '@/components/ui';
import { useClass } from '@/contexts/classes';
import type { Lesson } from '@/domain/documents/videos';
import { searchFor } from '@/domain/names';
import type { AssignedLesson } from '@/domain/videos/tracking';
import { useDates } from '@/hooks/useDates';

import { useClassVideos } from './useClassVideos';

export function LessonLibraryScreen({ navigation }: ScreenProps<'LessonLibrary'>): ReactElement {
  const { t } = useTranslation();
  const videos = useClassVideos();
  const [typed, setTyped] = useState('');
  const matches = searchFor(typed);
  const hasLessons = Boolean(videos.data?.lessons.length);
  const empty = hasLessons ? (
    <EmptyState title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
  ) : (
    <EmptyState
      illustration="video"
      title={t('lessonEditor.empty')}
      hint={t('lessonEditor.emptyHint')}
    />
  );

  return (
    <Screen
      header={<Header title={t('lessonEditor.library')} subtitle={useClass().name} />}
      footer={
        <Button
          icon="add"
          label={t('lessonEditor.newLesson')}
          onPress={() => navigation.navigate('LessonEditor', {})}
        />
      }
    >
      {hasLessons && <SearchField label={t('videos.search')} value={typed} onChange={setTyped} />}
      <Loaded from={videos}>
        {({ lessons, assigned }) => (
          <List
            items={lessons.filter(({ title }) => matches(title))}
            renderRow={(lesson) => <LessonRow lesson={lesson} assigned={assigned} />}
            empty={empty}
            onRefresh={videos.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function LessonRow({
  lesson,
  assigned,
}: {
  lesson: Lesson;
  assigned: AssignedLesson[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { short } = useDates();
  const latest = assigned.find((entry) => entry.lesson.id === lesson.id)?.assignment;
  return (
    <ListRow
      title={lesson.title}
      subtitle={t(`videos.topics.${lesson.topic}`)}
      leading={<Thumbnail lesson={lesson} />}
      onPress={() => navigation.navigate('LessonOverview', { lessonId: lesson.id })}
    >
      {latest ? (
        <Badge
          tone="accent"
          icon="calendar-outline"
          label={t('videos.due', { day: short(latest.dueOn) })}
        />
      ) : (
        <Badge label={t('lessonEditor.notAssigned')} />
      )}
    </ListRow>
  );
}
