import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AssignmentRoutes } from '../assignments/routes';
import type { ChatRoutes } from '../chat/routes';
import type { DictationRoutes } from '../dictation/routes';
import type { LeaderboardRoutes } from '../leaderboard/routes';
import type { ListeningRoutes } from '../listening/routes';
import type { ProfileRoutes } from '../profile/routes';
import type { AssignmentEditorRoutes } from '../teach/assignments/routes';
import type { ClassRoutes } from '../teach/classes/routes';
import type { DictationEditorRoutes } from '../teach/dictation/routes';
import type { LearnerRoutes } from '../teach/learners/routes';
import type { LessonEditorRoutes } from '../teach/lessons/routes';
import type { ListeningEditorRoutes } from '../teach/listening/routes';
import type { MotivationRoutes } from '../teach/motivation/routes';
import type { MusicRoutes } from '../teach/music/routes';
import type { SentenceRoutes } from '../teach/sentences/routes';
import type { TrackingRoutes } from '../teach/tracking/routes';
import type { VideoRoutes } from '../videos/routes';
import type { WordGameRoutes } from '../word-game/routes';

export type TabRoutes = Record<
  'Home' | 'Videos' | 'Practice' | 'Teach' | 'Chat' | 'Profile',
  undefined
>;

export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AssignmentRoutes &
  ChatRoutes &
  DictationRoutes &
  LeaderboardRoutes &
  ListeningRoutes &
  ProfileRoutes &
  AssignmentEditorRoutes &
  ClassRoutes &
  DictationEditorRoutes &
  LearnerRoutes &
  LessonEditorRoutes &
  ListeningEditorRoutes &
  MotivationRoutes &
  MusicRoutes &
  SentenceRoutes &
  TrackingRoutes &
  VideoRoutes &
  WordGameRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const Stack = createNativeStackNavigator<Routes>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {
      Tabs: Routes['Tabs'];
    }
  }
}
