import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import type { StudyAssignment } from '@/domain/documents/study';

import { useDeleteAssignment } from './useClassAssignments';

type Props = { assignment: StudyAssignment; onDeleted: () => void };

export function DeleteAssignmentButton({ assignment, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <DeleteButton
      label={t('assignmentEditor.deleteLabel')}
      question={t('assignmentEditor.delete', { returnObjects: true })}
      remove={useDeleteAssignment(assignment)}
      changes={['studyAssignments']}
      onDeleted={onDeleted}
    />
  );
}
