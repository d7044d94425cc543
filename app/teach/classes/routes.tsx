import { Stack } from '@/app/navigation/stack';

import { ClassEditorScreen } from './ClassEditorScreen';
import { ClassesScreen } from './ClassesScreen';

export type ClassRoutes = { Classes: undefined; ClassEditor: { classId?: string } };

export const classScreens = (
  <Stack.Group>
    <Stack.Screen name="Classes" component={ClassesScreen} />
    <Stack.Screen name="ClassEditor" component={ClassEditorScreen} />
  </Stack.Group>
);
