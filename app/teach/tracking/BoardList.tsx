import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Chips, EmptyState, List, SearchField, Tappable } from '@/components/ui';
import { searchFor } from '@/domain/names';
import {
  type AssignedLesson,
  BOARD_FILTERS,
  type BoardFilter,
  passesBoardFilter,
  type TrackingRow,
} from '@/domain/videos/tracking';
import { useDates } from '@/hooks/useDates';

import { NoLearners } from '../learners/NoLearners';
import { BoardSummary } from './BoardSummary';
import { StandingRow } from './StandingRow';

type Props = { entry: AssignedLesson; rows: TrackingRow[]; onRefresh: () => Promise<unknown> };

export function BoardList({ entry, rows, onRefresh }: Props): ReactElement {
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
          {typed === '' && <BoardSummary {...entry} rows={rows} />}
          {rows.length > 0 && (
            <>
              <SearchField label={t('tracking.search')} value={typed} onChange={setTyped} />
              <Chips choices={filters} value={filter} onChange={setFilter} />
            </>
          )}
        </>
      }
      empty={
        rows.length > 0 ? (
          <EmptyState title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
        ) : (
          <NoLearners />
        )
      }
      onRefresh={onRefresh}
    />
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
