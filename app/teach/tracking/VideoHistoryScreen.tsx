import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { MissingScreen } from '@/app/videos/MissingScreen';
import { useAssignmentDates } from '@/app/videos/useAssignmentDates';
import {
  Badge,
  Card,
  Column,
  EmptyState,
  Header,
  IconButton,
  List,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { STANDINGS } from '@/domain/videos/standing';
import { completionOf, type TrackingRow } from '@/domain/videos/tracking';

import { CompletionRing } from './CompletionRing';
import { useVideoHistory } from './queries';
import { STANDING_LOOKS, StandingRow } from './StandingRow';
import { useShareCsv } from './useShareCsv';

export function VideoHistoryScreen({
  route,
  navigation,
}: ScreenProps<'VideoHistory'>): ReactElement {
  const { t } = useTranslation();
  const datesOf = useAssignmentDates();
  const history = useVideoHistory(route.params.learnerId);
  const name = history.data?.learner.displayName ?? '';
  const rows = history.data?.rows ?? [];
  const share = useShareCsv(name, () => rows);
  if (!history.data)
    return (
      <MissingScreen
        id={route.params.learnerId}
        title={t('tracking.history')}
        from={history}
        gone={t('tracking.learnerGone')}
      />
    );

  return (
    <Screen
      header={
        <Header title={name} subtitle={t('tracking.history')}>
          <IconButton
            icon="share-outline"
            label={t('tracking.export.share')}
            busy={share.busy}
            disabled={rows.length === 0}
            onPress={share.run}
          />
        </Header>
      }
    >
      <List
        items={rows}
        header={rows.length > 0 ? <TermSummary rows={rows} /> : undefined}
        renderRow={(row) => (
          <StandingRow row={row} title={row.lesson.title} caption={datesOf(row.assignment)} />
        )}
        empty={
          <EmptyState
            illustration="video"
            title={t('tracking.empty')}
            hint={t('tracking.emptyHint')}
            action={{
              label: t('tracking.assignLesson'),
              onPress: () => navigation.navigate('LessonLibrary'),
            }}
          />
        }
        onRefresh={history.refetch}
      />
    </Screen>
  );
}

function TermSummary({ rows }: { rows: TrackingRow[] }): ReactElement {
  const { t } = useTranslation();
  const completion = completionOf(rows);
  const tallies = STANDINGS.map((standing) => ({
    standing,
    count: rows.filter((row) => row.standing === standing).length,
  })).filter(({ count }) => count > 0);
  return (
    <Card>
      <Row gap="lg">
        <CompletionRing size="medium" completion={completion} />
        <Column gap="xs" fill>
          <Text variant="heading">{t('tracking.completion', completion)}</Text>
          <Row gap="xs" wrap>
            {tallies.map(({ standing, count }) => (
              <Badge
                key={standing}
                tone={STANDING_LOOKS[standing].tone}
                label={`${t(`tracking.standings.${standing}`)} ${count}`}
              />
            ))}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
