import { Stack } from '@/app/navigation/stack';

export type ClassRoutes = { Classes: undefined; ClassEditor: { classId?: string } };

export const classScreens = <Stack.Group>{null}</Stack.Group>;
