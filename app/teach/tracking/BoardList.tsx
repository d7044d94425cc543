import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAssignmentDates } from '@/app/videos/useAssignmentDates';
import {
  Avatar,
  Card,
  Chips,
  Column,
  EmptyState,
  List,
  Row,
  SearchField,
  Tappable,
  Text,
} from '@/components/ui';
import { useClass } from '@/contexts/classes';
import type { VideoAssignment } from '@/domain/documents/videos';
import { searchFor } from '@/domain/names';
import {
  BOARD_FILTERS,
  type BoardFilter,
  completionOf,
  passesBoardFilter,
  type TrackingRow,
} from '@/domain/videos/tracking';
import { useDates } from '@/hooks/useDates';

import { CompletionRing } from './CompletionRing';
import { StandingRow } from './StandingRow';

type Board = { assignment: VideoAssignment; rows: TrackingRow[] };

export function BoardList({
  assignment,
  rows,
  onRefresh,
}: Board & { onRefresh: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<BoardFilter>('all');
  const [typed, setTyped] = useState('');
  const matches = searchFor(typed);
  const rowsUnder = (chosen: BoardFilter): TrackingRow[] =>
    rows.filter((row) => passesBoardFilter(row, chosen));
  const filters = BOARD_FILTERS.map((value) => ({
    value,
    label: `${t(`tracking.filters.${value}`)} ${rowsUnder(value).length}`,
  }));

  return (
    <List
      items={rowsUnder(filter).filter(({ learner }) => matches(learner.displayName))}
      renderRow={(row) => <LearnerRow row={row} />}
      header={
        <>
          {/* While the teacher types, the matches need the room above the keyboard. */}
          {typed === '' && <Summary assignment={assignment} rows={rows} />}
          <SearchField label={t('tracking.search')} value={typed} onChange={setTyped} />
          <Chips choices={filters} value={filter} onChange={setFilter} />
        </>
      }
      empty={
        rows.length > 0 ? (
          <EmptyState title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
        ) : (
          <EmptyState
            illustration="learners"
            title={t('tracking.noLearners')}
            hint={t('tracking.noLearnersHint')}
          />
        )
      }
      onRefresh={onRefresh}
    />
  );
}

function Summary({ assignment, rows }: Board): ReactElement {
  const { t } = useTranslation();
  const datesOf = useAssignmentDates();
  const completion = completionOf(rows);
  return (
    <Card>
      <Row gap="lg">
        <CompletionRing size="medium" completion={completion} />
        <Column gap="none" fill>
          <Text variant="heading">{t('tracking.haveWatched', { count: completion.watched })}</Text>
          <Text tone="muted" numberOfLines={1}>
            {useClass().name}
          </Text>
          <Text variant="caption" tone="muted">
            {datesOf(assignment)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function LearnerRow({ row }: { row: TrackingRow }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dayOf, relative } = useDates();
  const { id: learnerId, displayName, lastActiveAt } = row.learner;
  const activity = lastActiveAt
    ? t('tracking.lastActive', { day: relative(dayOf(lastActiveAt)) })
    : t('tracking.neverActive');
  return (
    <Tappable onPress={() => navigation.navigate('VideoHistory', { learnerId })}>
      <StandingRow
        row={row}
        title={displayName}
        caption={row.standing === 'notStarted' ? activity : undefined}
        leading={<Avatar name={displayName} />}
      />
    </Tappable>
  );
}
