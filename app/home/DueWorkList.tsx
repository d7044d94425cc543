import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueBadge } from '@/components/DueBadge';
import { Column, Illustration, ListRow, Loaded, SectionTitle } from '@/components/ui';

import { type DueWork, useDueWork, useFinishedCount } from './useDueWork';

export function DueWorkList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionTitle title={t('home.due.title')} />
      <Loaded compact from={useDueWork()}>
        {(due) => {
          if (due.length === 0) return <NothingDue />;
          return due.map((work) => <DueRow key={work.id} work={work} />);
        }}
      </Loaded>
    </Column>
  );
}

function DueRow({ work }: { work: DueWork }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useFinishedCount(work);
  const kind = t(`home.due.${work.kind}`);

  function open(): void {
    if (work.kind === 'study') navigation.navigate('AssignmentResults', { assignmentId: work.id });
    else navigation.navigate('AssignmentBoard', { videoAssignmentId: work.id });
  }

  return (
    <ListRow
      title={work.title}
      subtitle={
        count === undefined ? kind : `${kind} · ${t(`home.due.done.${work.kind}`, { count })}`
      }
      leading={<Illustration name={work.kind === 'study' ? 'assignment' : 'video'} />}
      onPress={open}
    >
      <DueBadge dueOn={work.dueOn} />
    </ListRow>
  );
}

function NothingDue(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('home.due.nothing')}
      subtitle={t('home.due.nothingHint')}
      leading={<Illustration name="assignment" />}
      onPress={() => navigation.navigate('AssignmentLibrary')}
    />
  );
}
