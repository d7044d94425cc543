import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { EmptyState, Header, Screen, Scroll, SectionTitle } from '@/components/ui';
import { useClass } from '@/contexts/classes';
import { useUser } from '@/contexts/session';
import { teacherThreadId } from '@/domain/ids';
import { countAnswered } from '@/domain/study/draft';
import type { Work } from '@/domain/study/work';
import type { Loadable } from '@/hooks/loadable';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import { useSearchFor } from '@/hooks/useSearchFor';

import { CheckStep } from './CheckStep';
import { MissingAssignment } from './MissingAssignment';
import { QuestionsStep } from './QuestionsStep';
import { ResultStep } from './ResultStep';
import { useStudyAgenda, visibleIn } from './useStudyAgenda';

/** The submission decides the step, so a learner who leaves comes back to where they were. */
export function AssignmentScreen({ route }: ScreenProps<'Assignment'>): ReactElement {
  const { assignmentId } = route.params;
  const agenda = useStudyAgenda();
  const work = agenda.data?.all.find(({ id }) => id === assignmentId);
  if (!work) return <UnknownAssignment id={assignmentId} agenda={agenda} />;

  const { assignment, submission, stage } = work;
  if (stage === 'missed') return <ClosedAssignment work={work} />;
  if (!submission || stage === 'draft') return <QuestionsStep key={work.id} work={work} />;
  if (stage === 'locked') return <CheckStep assignment={assignment} submission={submission} />;
  return <ResultStep assignment={assignment} submission={submission} />;
}

/** A reminder can name an assignment that is newer than the phone's copy. */
function UnknownAssignment({
  id,
  agenda,
}: {
  id: string;
  agenda: Loadable<unknown>;
}): ReactElement {
  const search = useSearchFor('studyAssignments', visibleIn(useClass().id), id);
  return <MissingAssignment from={agenda.data ? search : agenda} />;
}

function ClosedAssignment({ work }: { work: Work }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threadId = teacherThreadId(useUser().id, useClass().teacherId);
  const hasDraft = countAnswered(work.answers) > 0;
  return (
    <Screen header={<Header title={t('assignments.one')} />}>
      <Scroll onRefresh={useRefreshScreen()}>
        <SectionTitle title={work.assignment.title} />
        <EmptyState
          icon="lock-closed-outline"
          title={t('assignments.closed')}
          hint={t(hasDraft ? 'assignments.closedWithDraftHint' : 'assignments.closedHint')}
          action={{
            label: t('assignments.askTeacher'),
            onPress: () => navigation.navigate('Thread', { threadId }, { pop: true }),
          }}
        />
      </Scroll>
    </Screen>
  );
}
