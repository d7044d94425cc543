import { Stack } from '@/app/navigation/stack';

import { AssignmentScreen } from './AssignmentScreen';
import { AssignmentsScreen } from './AssignmentsScreen';

export type AssignmentRoutes = { Assignments: undefined; Assignment: { assignmentId: string } };

export const assignmentScreens = (
  <Stack.Group>
    <Stack.Screen name="Assignments" component={AssignmentsScreen} />
    <Stack.Screen name="Assignment" component={AssignmentScreen} />
  </Stack.Group>
);
