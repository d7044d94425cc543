import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, List, ListRow, Loaded, Screen } from '@/components/ui';
import type { Work } from '@/domain/study/work';

import { type StudyAgenda, useStudyAgenda } from './useStudyAgenda';
import { useWorkCaption } from './useWorkCaption';
import { WorkBadge } from './WorkBadge';
import { WorkRing } from './WorkRing';

export function AssignmentsScreen(): ReactElement {
  const { t } = useTranslation();
  const agenda = useStudyAgenda();
  return (
    <Screen header={<Header title={t('assignments.title')} />}>
      <Loaded from={agenda}>
        {(loaded) => (
          <List
            items={mostPressingFirst(loaded)}
            renderRow={(work) => <WorkRow work={work} />}
            onRefresh={agenda.refetch}
            empty={
              <EmptyState
                illustration="assignment"
                title={t('assignments.none')}
                hint={t('assignments.noneHint')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

function mostPressingFirst({ current, otherUnfinished, all }: StudyAgenda): Work[] {
  const pressing = current ? [current, ...otherUnfinished] : [];
  return [...pressing, ...all.filter((work) => !pressing.some(({ id }) => id === work.id))];
}

function WorkRow({ work }: { work: Work }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={work.assignment.title}
      subtitle={useWorkCaption(work)}
      leading={<WorkRing work={work} />}
      onPress={() => navigation.navigate('Assignment', { assignmentId: work.id })}
    >
      <WorkBadge work={work} />
    </ListRow>
  );
}
