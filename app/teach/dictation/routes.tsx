import { Stack } from '@/app/navigation/stack';
import type { Level } from '@/domain/fields';

import { DictationEditorScreen } from './DictationEditorScreen';
import { DictationLibraryScreen } from './DictationLibraryScreen';
import { DictationReportScreen } from './DictationReportScreen';
import { LearnerAttemptsScreen } from './LearnerAttemptsScreen';

export type DictationEditorRoutes = {
  DictationLibrary: undefined;
  /** `level` is where a new clip starts out. */
  DictationEditor: { itemId?: string; level?: Level };
  DictationReport: { itemId: string };
  DictationLearnerAttempts: { itemId: string; learnerId: string };
};

export const dictationEditorScreens = (
  <Stack.Group>
    <Stack.Screen name="DictationLibrary" component={DictationLibraryScreen} />
    <Stack.Screen name="DictationEditor" component={DictationEditorScreen} />
    <Stack.Screen name="DictationReport" component={DictationReportScreen} />
    <Stack.Screen name="DictationLearnerAttempts" component={LearnerAttemptsScreen} />
  </Stack.Group>
);
