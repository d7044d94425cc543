import { Stack } from '@/app/navigation/stack';

import { MotivationMessageScreen } from './MotivationMessageScreen';
import { MotivationScheduleScreen } from './MotivationScheduleScreen';

export type MotivationRoutes = {
  MotivationSchedule: undefined;
  MotivationMessage: { messageId?: string };
};

export const motivationScreens = (
  <Stack.Group>
    <Stack.Screen name="MotivationSchedule" component={MotivationScheduleScreen} />
    <Stack.Screen name="MotivationMessage" component={MotivationMessageScreen} />
  </Stack.Group>
);
