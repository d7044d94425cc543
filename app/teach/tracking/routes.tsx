import { Stack } from '@/app/navigation/stack';

export type TrackingRoutes = {
  AssignmentBoard: { videoAssignmentId: string };
  VideoHistory: { learnerId: string };
};

export const trackingScreens = <Stack.Group>{null}</Stack.Group>;
