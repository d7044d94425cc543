import { Stack } from '@/app/navigation/stack';

import { SentenceEditorScreen } from './editor/SentenceEditorScreen';
import { ImportScreen } from './import/ImportScreen';
import { MostMissedScreen } from './MostMissedScreen';
import { SentencesScreen } from './SentencesScreen';

export type SentenceRoutes = {
  Sentences: undefined;
  /** `page` is where a new sentence starts out. */
  SentenceEditor: { sentenceId?: string; page?: number };
  SentenceImport: undefined;
  MostMissedSentences: undefined;
};

export const sentenceScreens = (
  <Stack.Group>
    <Stack.Screen name="Sentences" component={SentencesScreen} />
    <Stack.Screen name="SentenceEditor" component={SentenceEditorScreen} />
    <Stack.Screen name="SentenceImport" component={ImportScreen} />
    <Stack.Screen name="MostMissedSentences" component={MostMissedScreen} />
  </Stack.Group>
);
