import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { Badge, Button, EmptyState, Header, List, ListRow, Loaded, Screen } from '@/components/ui';
import { useClass } from '@/contexts/classes';
import type { StudyAssignment } from '@/domain/documents/study';
import { useDates } from '@/hooks/useDates';

import { StatusBadge } from './StatusBadge';
import { useClassAssignments } from './useClassAssignments';

export function AssignmentLibraryScreen({
  navigation,
}: ScreenProps<'AssignmentLibrary'>): ReactElement {
  const { t } = useTranslation();
  const assignments = useClassAssignments();
  return (
    <Screen
      header={<Header title={t('assignments.title')} subtitle={useClass().name} />}
      footer={
        <Button
          icon="add"
          label={t('assignmentEditor.new')}
          onPress={() => navigation.navigate('AssignmentEditor', {})}
        />
      }
    >
      <Loaded from={assignments}>
        {(items) => (
          <List
            items={items}
            renderRow={(assignment) => <AssignmentRow assignment={assignment} />}
            onRefresh={assignments.refetch}
            empty={
              <EmptyState
                illustration="assignment"
                title={t('assignmentEditor.none')}
                hint={t('assignmentEditor.noneHint')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

function AssignmentRow({ assignment }: { assignment: StudyAssignment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: assignmentId, title, dueOn, status, prompts } = assignment;
  const opens = status === 'draft' ? 'AssignmentEditor' : 'AssignmentResults';
  return (
    <ListRow
      title={title}
      subtitle={t('assignments.due', { day: useDates().withWeekday(dueOn) })}
      onPress={() => navigation.navigate(opens, { assignmentId })}
    >
      <StatusBadge status={status} />
      <Badge label={t('assignmentEditor.questionCount', { count: prompts.length })} />
    </ListRow>
  );
}
