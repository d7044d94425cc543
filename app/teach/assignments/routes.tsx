import { Stack } from '@/app/navigation/stack';

export type AssignmentEditorRoutes = {
  AssignmentLibrary: undefined;
  AssignmentResults: { assignmentId: string };
};

export const assignmentEditorScreens = <Stack.Group>{null}</Stack.Group>;
