import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips, Header, IconButton, Loaded, Screen, SearchField } from '@/components/ui';
import { VIDEO_FILTERS, type VideoFilter } from '@/domain/videos/myVideos';

import { useMyVideos } from './useMyVideos';
import { VideoList } from './VideoList';

export function MyVideosScreen(): ReactElement {
  const { t } = useTranslation();
  const videos = useMyVideos();
  const [filter, setFilter] = useState<VideoFilter>('all');
  const [searching, setSearching] = useState(false);
  const [typed, setTyped] = useState('');
  const filters = VIDEO_FILTERS.map((value) => ({ value, label: t(`videos.filters.${value}`) }));

  function toggleSearch(): void {
    setSearching(!searching);
    setTyped('');
  }

  return (
    <Screen
      header={
        <Header title={t('videos.title')} leave="none">
          <IconButton
            icon={searching ? 'close' : 'search'}
            label={t(searching ? 'videos.closeSearch' : 'common.search')}
            onPress={toggleSearch}
          />
        </Header>
      }
    >
      {searching && (
        <SearchField autoFocus label={t('videos.search')} value={typed} onChange={setTyped} />
      )}
      <Chips choices={filters} value={filter} onChange={setFilter} />
      <Loaded from={videos}>
        {(data) => <VideoList key={filter} videos={data} filter={filter} typed={typed.trim()} />}
      </Loaded>
    </Screen>
  );
}
