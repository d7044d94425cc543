import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { assignmentScreens } from '../assignments/routes';
import { chatScreens } from '../chat/routes';
import { dictationScreens } from '../dictation/routes';
import { leaderboardScreens } from '../leaderboard/routes';
import { listeningScreens } from '../listening/routes';
import { profileScreens } from '../profile/routes';
import { assignmentEditorScreens } from '../teach/assignments/routes';
import { classScreens } from '../teach/classes/routes';
import { dictationEditorScreens } from '../teach/dictation/routes';
import { learnerScreens } from '../teach/learners/routes';
import { lessonEditorScreens } from '../teach/lessons/routes';
import { listeningEditorScreens } from '../teach/listening/routes';
import { motivationScreens } from '../teach/motivation/routes';
import { musicScreens } from '../teach/music/routes';
import { sentenceScreens } from '../teach/sentences/routes';
import { trackingScreens } from '../teach/tracking/routes';
import { videoScreens } from '../videos/routes';
import { wordGameScreens } from '../word-game/routes';
import { Stack } from './stack';
import { Tabs } from './Tabs';

export function Navigation(): ReactElement {
  const colors = { ...DefaultTheme.colors, background: useTheme().page[1] };
  return (
    <NavigationContainer theme={{ ...DefaultTheme, colors }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {assignmentScreens}
        {chatScreens}
        {dictationScreens}
        {leaderboardScreens}
        {listeningScreens}
        {profileScreens}
        {assignmentEditorScreens}
        {classScreens}
        {dictationEditorScreens}
        {learnerScreens}
        {lessonEditorScreens}
        {listeningEditorScreens}
        {motivationScreens}
        {musicScreens}
        {sentenceScreens}
        {trackingScreens}
        {videoScreens}
        {wordGameScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
