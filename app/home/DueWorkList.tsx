import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueBadge } from '@/components/DueBadge';
import { Column, Illustration, ListRow, Loaded, SectionTitle } from '@/components/ui';
import type { StudyAssignment } from '@/domain/documents/study';
import type { AssignedLesson } from '@/domain/videos/tracking';

import { useCompletion } from '../teach/tracking/useCompletion';
import { useDueWork, useSubmittedCount } from './useDueWork';

export function DueWorkList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionTitle title={t('home.due.title')} />
      <Loaded compact from={useDueWork()}>
        {(due) => {
          if (due.length === 0) return <NothingDue />;
          return due.map((work) =>
            work.lesson ? (
              <VideoRow key={work.assignment.id} {...work} />
            ) : (
              <StudyRow key={work.assignment.id} assignment={work.assignment} />
            ),
          );
        }}
      </Loaded>
    </Column>
  );
}

function StudyRow({ assignment }: { assignment: StudyAssignment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSubmittedCount(assignment);
  return (
    <ListRow
      title={assignment.title}
      subtitle={count === undefined ? t('home.due.study') : t('home.due.submitted', { count })}
      leading={<Illustration name="assignment" />}
      onPress={() => navigation.navigate('AssignmentResults', { assignmentId: assignment.id })}
    >
      <DueBadge dueOn={assignment.dueOn} />
    </ListRow>
  );
}

function VideoRow({ assignment, lesson }: AssignedLesson): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completion = useCompletion(assignment);
  return (
    <ListRow
      title={lesson.title}
      subtitle={completion ? t('tracking.completion', completion) : t('home.due.video')}
      leading={<Illustration name="video" />}
      onPress={() => navigation.navigate('AssignmentBoard', { videoAssignmentId: assignment.id })}
    >
      <DueBadge dueOn={assignment.dueOn} />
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
