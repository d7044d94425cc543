import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ClipBar } from '@/components/ClipControls';
import {
  Button,
  Card,
  EmptyState,
  Header,
  IconButton,
  List,
  Loaded,
  Screen,
} from '@/components/ui';
import type { MusicTrack } from '@/domain/documents/wordGame';
import { formatDuration } from '@/domain/duration';
import { tracksByTitle } from '@/domain/word-game/tracksByTitle';
import { useClipPlayer } from '@/hooks/useClipPlayer';

import { useOwnTracks } from './useOwnTracks';

export function MusicLibraryScreen({ navigation }: ScreenProps<'MusicLibrary'>): ReactElement {
  const { t } = useTranslation();
  const tracks = useOwnTracks();
  const player = useClipPlayer();

  function renderTrack({ id, title, url, durationSec }: MusicTrack): ReactElement {
    return (
      <Card padding="md">
        <ClipBar
          player={player}
          source={url}
          title={title}
          caption={formatDuration(durationSec)}
          trailing={
            <IconButton
              icon="create-outline"
              label={t('music.library.edit', { title })}
              onPress={() => navigation.navigate('TrackEditor', { trackId: id })}
            />
          }
        />
      </Card>
    );
  }

  return (
    <Screen
      header={<Header title={t('music.title')} subtitle={t('music.library.subtitle')} />}
      footer={
        <Button
          icon="add"
          label={t('music.library.add')}
          onPress={() => navigation.navigate('TrackEditor', {})}
        />
      }
    >
      <Loaded from={tracks}>
        {(own) => (
          <List
            items={tracksByTitle(own)}
            renderRow={renderTrack}
            empty={
              <EmptyState
                illustration="music"
                title={t('music.none')}
                hint={t('music.library.emptyHint')}
              />
            }
            onRefresh={tracks.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}
