import { Stack } from '@/app/navigation/stack';

export type LearnerRoutes = { Learners: undefined; Learner: { learnerId: string } };

export const learnerScreens = <Stack.Group>{null}</Stack.Group>;
