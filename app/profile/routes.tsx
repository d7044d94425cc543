import { Stack } from '@/app/navigation/stack';

import { NameEditorScreen } from './NameEditorScreen';
import { PrivacyScreen } from './PrivacyScreen';

export type ProfileRoutes = { NameEditor: undefined; Privacy: undefined };

export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="NameEditor" component={NameEditorScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
  </Stack.Group>
);
