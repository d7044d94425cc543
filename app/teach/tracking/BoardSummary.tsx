import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAssignmentDates } from '@/app/videos/useAssignmentDates';
import { Card, Column, Row, Text } from '@/components/ui';
import { type AssignedLesson, completionOf, type TrackingRow } from '@/domain/videos/tracking';

import { CompletionRing } from './CompletionRing';

type Props = AssignedLesson & { rows: TrackingRow[] };

export function BoardSummary({ assignment, lesson, rows }: Props): ReactElement {
  const { t } = useTranslation();
  const datesOf = useAssignmentDates();
  const completion = completionOf(rows);
  const latecomers = rows.length - completion.total;
  return (
    <Card>
      <Row gap="lg">
        <CompletionRing size="medium" completion={completion} />
        <Column gap="none" fill>
          <Text variant="heading">{t('tracking.haveWatched', { count: completion.watched })}</Text>
          <Text tone="muted">{lesson.title}</Text>
          <Text variant="caption" tone="muted">
            {datesOf(assignment)}
          </Text>
          {latecomers > 0 && (
            <Text variant="caption" tone="muted">
              {t('tracking.notCounted', { count: latecomers })}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
