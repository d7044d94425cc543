import { Stack } from '@/app/navigation/stack';

import { AttemptsScreen } from './AttemptsScreen';
import { DictationListScreen } from './DictationListScreen';
import { DictationScreen } from './DictationScreen';
import { MissedWordsScreen } from './MissedWordsScreen';

export type DictationRoutes = {
  DictationList: undefined;
  Dictation: { itemId: string };
  DictationAttempts: { itemId: string };
  DictationMissedWords: undefined;
};

export const dictationScreens = (
  <Stack.Group>
    <Stack.Screen name="DictationList" component={DictationListScreen} />
    <Stack.Screen name="Dictation" component={DictationScreen} />
    <Stack.Screen name="DictationAttempts" component={AttemptsScreen} />
    <Stack.Screen name="DictationMissedWords" component={MissedWordsScreen} />
  </Stack.Group>
);
