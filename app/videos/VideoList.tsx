import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, List, SectionTitle } from '@/components/ui';
import { findVideos, type MyVideos, type VideoFilter } from '@/domain/videos/myVideos';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';

import { type ListItem, sectionItems, videoItems } from './listItems';
import { CurrentVideoCard, VideoCard } from './VideoCards';

type Props = { videos: MyVideos; filter: VideoFilter; typed: string };

/** In sections, until a filter or a search narrows it to one list. */
export function VideoList({ videos, filter, typed }: Props): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefreshScreen();
  const [showsAllFridays, setShowsAllFridays] = useState(false);
  const isNarrowed = filter !== 'all' || typed !== '';
  const items = isNarrowed
    ? videoItems('lessons', findVideos(videos, filter, typed))
    : sectionItems(videos, showsAllFridays);

  function renderRow(item: ListItem): ReactElement {
    switch (item.kind) {
      case 'title':
        return <SectionTitle title={t(`videos.sections.${item.section}`)} />;
      case 'current':
        return <CurrentVideoCard row={item.row} />;
      case 'video':
        return <VideoCard row={item.row} />;
      case 'showAll':
        return (
          <Button
            variant="quiet"
            label={t('videos.showAll')}
            onPress={() => setShowsAllFridays(true)}
          />
        );
    }
  }

  const empty = typed ? (
    <EmptyState title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
  ) : (
    <EmptyState
      illustration="video"
      title={t(`videos.empty.${filter}.title`)}
      hint={t(`videos.empty.${filter}.hint`)}
    />
  );
  return (
    <List
      items={items}
      getItemType={({ kind }) => kind}
      renderRow={renderRow}
      empty={empty}
      onRefresh={refresh}
    />
  );
}
