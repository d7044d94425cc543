import { Stack } from '@/app/navigation/stack';

export type ListeningEditorRoutes = { ListeningLibrary: undefined };

export const listeningEditorScreens = <Stack.Group>{null}</Stack.Group>;
