import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Loaded, Screen, Scroll } from '@/components/ui';
import type { Loadable } from '@/hooks/loadable';

/** Stands in for a screen whose assignment is still loading, did not load, or was deleted. */
export function MissingAssignment({ from }: { from: Loadable<unknown> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('assignments.one')} />}>
      <Loaded from={from}>
        {() => (
          <Scroll onRefresh={from.refetch}>
            <EmptyState
              illustration="assignment"
              title={t('assignments.gone')}
              hint={t('assignments.goneHint')}
            />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
