import { Stack } from '@/app/navigation/stack';

import { ListeningEditorScreen } from './ListeningEditorScreen';
import { ListeningLibraryScreen } from './ListeningLibraryScreen';

export type ListeningEditorRoutes = {
  ListeningLibrary: undefined;
  ListeningEditor: { itemId?: string };
};

export const listeningEditorScreens = (
  <Stack.Group>
    <Stack.Screen name="ListeningLibrary" component={ListeningLibraryScreen} />
    <Stack.Screen name="ListeningEditor" component={ListeningEditorScreen} />
  </Stack.Group>
);
