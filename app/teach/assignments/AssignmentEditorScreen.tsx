import type { ReactElement } from 'react';

import { MissingAssignment } from '@/app/assignments/MissingAssignment';
import type { ScreenProps } from '@/app/navigation/stack';

import { AssignmentForm } from './AssignmentForm';
import { useSavedAssignment } from './useClassAssignments';

export function AssignmentEditorScreen({ route }: ScreenProps<'AssignmentEditor'>): ReactElement {
  const { assignmentId } = route.params;
  return assignmentId ? <SavedAssignmentForm id={assignmentId} /> : <AssignmentForm />;
}

function SavedAssignmentForm({ id }: { id: string }): ReactElement {
  const saved = useSavedAssignment(id);
  return saved.data ? <AssignmentForm saved={saved.data} /> : <MissingAssignment from={saved} />;
}
