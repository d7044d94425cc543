import { Stack } from '@/app/navigation/stack';

import { AssignmentEditorScreen } from './AssignmentEditorScreen';
import { AssignmentLibraryScreen } from './AssignmentLibraryScreen';
import { AssignmentResultsScreen } from './AssignmentResultsScreen';

export type AssignmentEditorRoutes = {
  AssignmentLibrary: undefined;
  AssignmentEditor: { assignmentId?: string };
  AssignmentResults: { assignmentId: string };
};

export const assignmentEditorScreens = (
  <Stack.Group>
    <Stack.Screen name="AssignmentLibrary" component={AssignmentLibraryScreen} />
    <Stack.Screen name="AssignmentEditor" component={AssignmentEditorScreen} />
    <Stack.Screen name="AssignmentResults" component={AssignmentResultsScreen} />
  </Stack.Group>
);
