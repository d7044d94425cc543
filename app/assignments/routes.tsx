import { Stack } from '@/app/navigation/stack';

export type AssignmentRoutes = { Assignments: undefined; Assignment: { assignmentId: string } };

export const assignmentScreens = <Stack.Group>{null}</Stack.Group>;
