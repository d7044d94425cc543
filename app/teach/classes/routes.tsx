import { Stack } from '@/app/navigation/stack';

export type ClassRoutes = { ClassEditor: { classId?: string } };

export const classScreens = <Stack.Group>{null}</Stack.Group>;
