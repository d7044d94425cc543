import type { ReactElement } from 'react';

import { Reminders } from './Reminders';
import { usePushAddress } from './usePushAddress';
import { usePushEvents } from './usePushEvents';
import { usePushLanguage } from './usePushLanguage';
import { useSaveSwitches } from './useSwitches';

/** Draws nothing. It runs for as long as someone is signed in. */
export function Notifications(): ReactElement {
  usePushAddress();
  usePushLanguage();
  useSaveSwitches();
  usePushEvents();
  return <Reminders />;
}
