import { Stack } from '@/app/navigation/stack';

import { MusicLibraryScreen } from './MusicLibraryScreen';
import { TrackEditorScreen } from './TrackEditorScreen';

export type MusicRoutes = { MusicLibrary: undefined; TrackEditor: { trackId?: string } };

export const musicScreens = (
  <Stack.Group>
    <Stack.Screen name="MusicLibrary" component={MusicLibraryScreen} />
    <Stack.Screen name="TrackEditor" component={TrackEditorScreen} />
  </Stack.Group>
);
