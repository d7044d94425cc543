import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Loaded, Screen } from '@/components/ui';
import type { Loadable } from '@/hooks/loadable';
import { useLeaveScreensAbout } from '@/hooks/useLeaveScreensAbout';

type Props<Item> = {
  from: Loadable<Item[]>;
  id: string;
  /** The screen's title for as long as there is no clip to show. */
  title: string;
  children: (clip: Item) => ReactElement;
};

/** Shows one clip's screen, or why it cannot: it is loading, did not load, or has been removed. */
export function WithClip<Item extends { id: string }>({
  from,
  id,
  title,
  children,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const backToList = useLeaveScreensAbout(id);
  const clip = from.data?.find((each) => each.id === id);
  if (clip) return children(clip);
  return (
    <Screen header={<Header title={title} />}>
      <Loaded from={from}>
        {() => (
          <EmptyState
            icon="volume-mute-outline"
            title={t('clips.gone')}
            hint={t('clips.goneHint')}
            action={{ label: t('clips.backToList'), onPress: backToList }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
