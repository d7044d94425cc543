import { Stack } from '@/app/navigation/stack';

import { AssignmentBoardScreen } from './AssignmentBoardScreen';
import { VideoHistoryScreen } from './VideoHistoryScreen';

export type TrackingRoutes = {
  AssignmentBoard: { videoAssignmentId: string };
  VideoHistory: { learnerId: string };
};

export const trackingScreens = (
  <Stack.Group>
    <Stack.Screen name="AssignmentBoard" component={AssignmentBoardScreen} />
    <Stack.Screen name="VideoHistory" component={VideoHistoryScreen} />
  </Stack.Group>
);
