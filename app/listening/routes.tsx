import { Stack } from '@/app/navigation/stack';

import { ListeningListScreen } from './ListeningListScreen';
import { ListeningScreen } from './ListeningScreen';

export type ListeningRoutes = { ListeningList: undefined; Listening: { itemId: string } };

export const listeningScreens = (
  <Stack.Group>
    <Stack.Screen name="ListeningList" component={ListeningListScreen} />
    <Stack.Screen name="Listening" component={ListeningScreen} />
  </Stack.Group>
);
