import { Stack } from '@/app/navigation/stack';

import { LearnerScreen } from './LearnerScreen';
import { type LearnerGroup, LearnersScreen } from './LearnersScreen';

export type LearnerRoutes = {
  Learners: { group: LearnerGroup } | undefined;
  Learner: { learnerId: string };
};

export const learnerScreens = (
  <Stack.Group>
    <Stack.Screen name="Learners" component={LearnersScreen} />
    <Stack.Screen name="Learner" component={LearnerScreen} />
  </Stack.Group>
);
