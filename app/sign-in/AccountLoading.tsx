import type { ReactElement } from 'react';

import { Header, Loaded, Screen } from '@/components/ui';
import type { Loadable } from '@/hooks/loadable';

import { OtherAccountButton } from './OtherAccountButton';

/** Shown only until this phone has heard about the account once. */
export function AccountLoading({ from }: { from: Loadable<unknown> }): ReactElement {
  return (
    <Screen
      header={<Header title="Sayfa" leave="none" />}
      footer={from.error && <OtherAccountButton />}
    >
      <Loaded from={from}>{() => null}</Loaded>
    </Screen>
  );
}
