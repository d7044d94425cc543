import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Loaded, Screen, Scroll } from '@/components/ui';
import type { Loadable } from '@/hooks/loadable';
import { useLeaveScreensAbout } from '@/hooks/useLeaveScreensAbout';

type Props = { id: string; title: string; from: Loadable<unknown>; gone: string };

/** Stands in for a screen whose subject is still loading, failed to load, or is gone. */
export function MissingScreen({ id, title, from, gone }: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = { label: t('videos.goBack'), onPress: useLeaveScreensAbout(id) };
  return (
    <Screen header={<Header title={title} />}>
      <Loaded from={from}>
        {() => (
          <Scroll onRefresh={from.refetch}>
            <EmptyState illustration="video" title={gone} action={goBack} />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
