import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { EmptyState, Header, Loaded, Screen } from '@/components/ui';

import { TrackEditor } from './TrackEditor';
import { useOwnTracks } from './useOwnTracks';

export function TrackEditorScreen({ route, navigation }: ScreenProps<'TrackEditor'>): ReactElement {
  const { t } = useTranslation();
  const { trackId } = route.params;
  const tracks = useOwnTracks();
  const track = tracks.data?.find(({ id }) => id === trackId);
  if (track || !trackId) return <TrackEditor track={track} />;
  return (
    <Screen header={<Header title={t('music.editor.editTitle')} />}>
      <Loaded from={tracks}>
        {() => (
          <EmptyState
            illustration="music"
            title={t('music.editor.gone')}
            action={{ label: t('music.editor.backToList'), onPress: () => navigation.goBack() }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
