import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services';
import type { Loadable } from '@/hooks/loadable';
import { useErrorText } from '@/hooks/useErrors';
import { reconnect } from '@/services/connection';
import { isConnectionError } from '@/services/errors';

import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

type Props<Data> = {
  from: Loadable<Data>;
  /** For one card or section among others, instead of a whole screen. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
};

/** Shows the data if there is any; else a skeleton, or why it failed with a retry. */
export function Loaded<Data>({ from, compact, children }: Props<Data>): ReactNode {
  if (from.data !== undefined) return children(from.data);
  return <NotLoaded from={from} compact={compact} />;
}

export function NotLoaded({ from, compact }: Omit<Props<unknown>, 'children'>): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const services = useServices();
  if (!from.error) return <Skeleton rows={compact ? 1 : undefined} />;

  function tryAgain(): void {
    if (isConnectionError(from.error)) reconnect(services);
    void from.refetch();
  }

  const failure = { icon: 'cloud-offline-outline', title: t('common.loadFailed') } as const;
  const retry = { label: t('common.retry'), onPress: tryAgain };
  if (!compact) return <EmptyState {...failure} hint={errorText(from.error)} action={retry} />;
  return (
    <Notice
      {...failure}
      tone="muted"
      body={errorText(from.error)}
      trailing={<IconButton icon="refresh" {...retry} />}
    />
  );
}
