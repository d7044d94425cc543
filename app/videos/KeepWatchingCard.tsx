import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, Row, SectionTitle, Text } from '@/components/ui';
import { formatDuration } from '@/domain/duration';
import { keepWatching } from '@/domain/videos/myVideos';
import { secondsStillNeeded } from '@/domain/videos/progress';

import { Thumbnail } from './Thumbnail';
import { useMyVideos } from './useMyVideos';
import { UnfinishedProgress } from './VideoCards';

/** Shows nothing until the learner has left a lesson unfinished. */
export function KeepWatchingCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const row = keepWatching(useMyVideos().data?.lessons ?? []);
  if (!row?.progress) return null;

  const { lesson, progress } = row;
  const time = formatDuration(secondsStillNeeded(progress.ranges, lesson.durationSec));
  return (
    <>
      <SectionTitle title={t('videos.keepWatching')} />
      <Card padding="md" onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}>
        <Row gap="md">
          <Thumbnail lesson={lesson} />
          <Column gap="none" fill>
            <Text variant="strong" numberOfLines={2}>
              {lesson.title}
            </Text>
            <Text variant="caption" tone="muted">
              {t('videos.moreNeeded', { time })}
            </Text>
            <UnfinishedProgress row={row} />
          </Column>
          <Icon name="play-circle" tone="accent" size={32} />
        </Row>
      </Card>
    </>
  );
}
