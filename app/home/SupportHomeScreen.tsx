import type { ReactElement } from 'react';

import { Screen, Scroll } from '@/components/ui';

import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { HomeHeader } from './HomeHeader';
import { OpenInboxButton } from './OpenInboxButton';
import { UnreadThreads } from './UnreadThreads';

export function SupportHomeScreen(): ReactElement {
  return (
    <Screen header={<HomeHeader />}>
      <Scroll>
        <UnreadThreads />
        <OpenInboxButton />
        <NotificationPrompt />
      </Scroll>
    </Screen>
  );
}
