import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingAssignment } from '@/app/assignments/MissingAssignment';
import type { ScreenProps } from '@/app/navigation/stack';
import { Header, IconButton, Screen } from '@/components/ui';
import { useDates } from '@/hooks/useDates';

import { DeleteAssignmentButton } from './DeleteAssignmentButton';
import { ResultList } from './ResultList';
import { useClassAssignments } from './useClassAssignments';

export function AssignmentResultsScreen({
  navigation,
  route,
}: ScreenProps<'AssignmentResults'>): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  const { assignmentId } = route.params;
  const assignments = useClassAssignments();
  const assignment = assignments.data?.find(({ id }) => id === assignmentId);
  if (!assignment) return <MissingAssignment from={assignments} />;

  return (
    <Screen
      header={
        <Header
          title={t('assignmentEditor.results.title')}
          subtitle={t('assignments.due', { day: dates.withWeekday(assignment.dueOn) })}
        >
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('AssignmentEditor', { assignmentId })}
          />
          <DeleteAssignmentButton assignment={assignment} onDeleted={navigation.goBack} />
        </Header>
      }
    >
      <ResultList assignment={assignment} />
    </Screen>
  );
}
