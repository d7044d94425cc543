import { Stack } from '@/app/navigation/stack';

export type DictationEditorRoutes = { DictationLibrary: undefined };

export const dictationEditorScreens = <Stack.Group>{null}</Stack.Group>;
