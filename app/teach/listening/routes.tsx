import { Stack } from '@/app/navigation/stack';
import type { Level } from '@/domain/fields';

import { ListeningEditorScreen } from './ListeningEditorScreen';
import { ListeningLibraryScreen } from './ListeningLibraryScreen';

export type ListeningEditorRoutes = {
  ListeningLibrary: undefined;
  /** `level` is where a new clip starts out. */
  ListeningEditor: { itemId?: string; level?: Level };
};

export const listeningEditorScreens = (
  <Stack.Group>
    <Stack.Screen name="ListeningLibrary" component={ListeningLibraryScreen} />
    <Stack.Screen name="ListeningEditor" component={ListeningEditorScreen} />
  </Stack.Group>
);
