import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';

import { useUser } from '@/contexts/session';
import type { Role } from '@/domain/documents/people';

import { ChatListScreen } from '../chat/ChatListScreen';
import { SupportInboxScreen } from '../chat/SupportInboxScreen';
import { LearnerHomeScreen } from '../home/LearnerHomeScreen';
import { SupportHomeScreen } from '../home/SupportHomeScreen';
import { SupportVideosScreen } from '../home/SupportVideosScreen';
import { TeacherHomeScreen } from '../home/TeacherHomeScreen';
import { Notifications } from '../notifications/Notifications';
import { PracticeScreen } from '../practice/PracticeScreen';
import { ProfileScreen } from '../profile/ProfileScreen';
import { TeachScreen } from '../teach/TeachScreen';
import { TrackingScreen } from '../teach/tracking/TrackingScreen';
import { MyVideosScreen } from '../videos/MyVideosScreen';
import { NeedsClass } from './NeedsClass';
import type { TabRoutes } from './stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const SCREENS: Record<Role, Record<'home' | 'videos' | 'work', ComponentType>> = {
  learner: { home: LearnerHomeScreen, videos: MyVideosScreen, work: PracticeScreen },
  teacher: { home: TeacherHomeScreen, videos: TrackingScreen, work: TeachScreen },
  support: { home: SupportHomeScreen, videos: SupportVideosScreen, work: SupportInboxScreen },
};

function inClass({
  route,
  children,
}: {
  route: { name: keyof TabRoutes };
  children: ReactElement;
}): ReactElement {
  return <NeedsClass tab={route.name}>{children}</NeedsClass>;
}

export function Tabs(): ReactElement {
  const { role } = useUser();
  const { home, videos, work } = SCREENS[role];
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Home" component={home} layout={inClass} />
        <Tab.Screen name="Videos" component={videos} layout={inClass} />
        <Tab.Screen
          name={role === 'learner' ? 'Practice' : 'Teach'}
          component={work}
          layout={inClass}
        />
        <Tab.Screen name="Chat" component={ChatListScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
      <Notifications />
    </>
  );
}
