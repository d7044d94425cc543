import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Row, Text } from '@/components/ui';
import type { AssignedRow, VideoRow } from '@/domain/videos/myVideos';

import { PlayedParts } from './PlayedParts';
import { Thumbnail } from './Thumbnail';
import { useAssignmentDates } from './useAssignmentDates';
import { VideoBadges } from './VideoBadges';

export function CurrentVideoCard({ row }: { row: AssignedRow }): ReactElement {
  const navigation = useNavigation();
  const datesOf = useAssignmentDates();
  const { lesson, assignment } = row;
  return (
    <Card
      padding="md"
      gap="sm"
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    >
      <Thumbnail lesson={lesson} wide />
      <Column gap="none">
        <Text variant="heading" numberOfLines={2}>
          {lesson.title}
        </Text>
        <Text variant="caption" tone="muted">
          {datesOf(assignment)}
        </Text>
      </Column>
      <UnfinishedProgress row={row} />
      <VideoBadges row={row} />
    </Card>
  );
}

export function VideoCard({ row }: { row: VideoRow }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const datesOf = useAssignmentDates();
  const { lesson, assignment } = row;
  return (
    <Card padding="sm" onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}>
      <Row gap="md">
        <Thumbnail lesson={lesson} />
        <Column gap="xs" fill>
          <Text variant="strong" numberOfLines={2}>
            {lesson.title}
          </Text>
          <Text variant="caption" tone="muted">
            {assignment ? datesOf(assignment) : t(`videos.topics.${lesson.topic}`)}
          </Text>
          <UnfinishedProgress row={row} />
          <VideoBadges row={row} />
        </Column>
      </Row>
    </Card>
  );
}

export function UnfinishedProgress({ row }: { row: VideoRow }): ReactElement | null {
  const { t } = useTranslation();
  if (row.watched || row.percent === 0) return null;
  return (
    <Row>
      <Column fill>
        <PlayedParts ranges={row.progress?.ranges} durationSec={row.lesson.durationSec} />
      </Column>
      <Text variant="label" tone="accent">
        {t('common.percent', { value: row.percent })}
      </Text>
    </Row>
  );
}
