import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  Header,
  List,
  Loaded,
  Row,
  Screen,
  SectionTitle,
} from '@/components/ui';
import { useClass, useClasses } from '@/contexts/classes';
import type { Day } from '@/domain/fields';
import { type AssignedLesson, type Stage, stageOf, STAGES } from '@/domain/videos/tracking';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';

import { ClassSwitcher } from '../classes/ClassSwitcher';
import { useClassVideos } from '../lessons/useClassVideos';
import { AssignmentRow } from './AssignmentRow';
import { useReadTerm } from './queries';
import { useShareCsv } from './useShareCsv';

type Item = { id: string } & (
  { kind: 'title'; stage: Stage } | { kind: 'assignment'; entry: AssignedLesson }
);

export function TrackingScreen(): ReactElement {
  const { t } = useTranslation();
  const videos = useClassVideos();
  return (
    <Screen
      header={
        <Header title={t('common.tabs.Videos')} leave="none">
          <ClassSwitcher />
        </Header>
      }
    >
      <Loaded from={videos}>{({ assigned }) => <Assignments assigned={assigned} />}</Loaded>
    </Screen>
  );
}

/** In each stage, the assignment due nearest to today comes first. */
function itemsByStage(assigned: AssignedLesson[], today: Day): Item[] {
  return STAGES.flatMap((stage): Item[] => {
    const rows = assigned
      .filter(({ assignment }) => stageOf(assignment, today) === stage)
      .map((entry): Item => ({ id: entry.assignment.id, kind: 'assignment', entry }));
    if (rows.length === 0) return [];
    return [{ id: stage, kind: 'title', stage }, ...(stage === 'past' ? rows : rows.reverse())];
  });
}

function Assignments({ assigned }: { assigned: AssignedLesson[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useRefreshScreen();
  const { today } = useClasses();
  const exportTerm = useShareCsv(useClass().name, useReadTerm(assigned));
  const assign = {
    label: t('tracking.assignLesson'),
    onPress: () => navigation.navigate('LessonLibrary'),
  };
  const actions = (
    <Row>
      <Button fill {...assign} />
      <Button
        fill
        variant="secondary"
        icon="share-outline"
        label={t('tracking.export.term')}
        busy={exportTerm.busy}
        onPress={exportTerm.run}
      />
    </Row>
  );

  return (
    <List
      items={itemsByStage(assigned, today)}
      getItemType={({ kind }) => kind}
      header={assigned.length > 0 ? actions : undefined}
      renderRow={(item) =>
        item.kind === 'title' ? (
          <SectionTitle title={t(`tracking.stages.${item.stage}`)} />
        ) : (
          <AssignmentRow {...item.entry} />
        )
      }
      empty={
        <EmptyState
          illustration="video"
          title={t('tracking.empty')}
          hint={t('tracking.emptyHint')}
          action={assign}
        />
      }
      onRefresh={refresh}
    />
  );
}
