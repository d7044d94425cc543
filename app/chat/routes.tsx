import { Stack } from '@/app/navigation/stack';

import { NewChatScreen } from './NewChatScreen';
import { PictureScreen } from './PictureScreen';
import { ThreadScreen } from './ThreadScreen';

export type ChatRoutes = {
  Thread: { threadId: string };
  NewChat: undefined;
  ChatPicture: { path: string };
};

export const chatScreens = (
  <Stack.Group>
    <Stack.Screen name="Thread" component={ThreadScreen} />
    <Stack.Screen name="NewChat" component={NewChatScreen} />
    <Stack.Screen name="ChatPicture" component={PictureScreen} options={{ animation: 'fade' }} />
  </Stack.Group>
);
