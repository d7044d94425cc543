import type { AssignedRow, MyVideos, VideoRow } from '@/domain/videos/myVideos';

type Section = 'current' | 'unfinished' | 'friday' | 'lessons';

export type ListItem = { id: string } & (
  | { kind: 'title'; section: Section }
  | { kind: 'current'; row: AssignedRow }
  | { kind: 'video'; row: VideoRow }
  | { kind: 'showAll' }
);

export function videoItems(section: Section, rows: VideoRow[]): ListItem[] {
  return rows.map((row) => ({
    id: `${section}/${(row.assignment ?? row.lesson).id}`,
    kind: 'video',
    row,
  }));
}

function titled(section: Section, items: ListItem[]): ListItem[] {
  return items.length > 0 ? [{ id: section, kind: 'title', section }, ...items] : [];
}

/** The sections of My Videos as one flat list. */
export function sectionItems(videos: MyVideos, showsAllFridays: boolean): ListItem[] {
  const { current, otherUnfinished, friday, olderFriday, lessons } = videos;
  // Unfinished Friday assignments head the very next section.
  const unfinished = otherUnfinished.filter(({ assignment }) => !assignment.isFriday);
  const fridays = videoItems('friday', showsAllFridays ? [...friday, ...olderFriday] : friday);
  if (!showsAllFridays && olderFriday.length > 0) fridays.push({ id: 'showAll', kind: 'showAll' });

  return [
    ...titled('current', current ? [{ id: 'current/card', kind: 'current', row: current }] : []),
    ...titled('unfinished', videoItems('unfinished', unfinished)),
    ...titled('friday', fridays),
    ...titled('lessons', videoItems('lessons', lessons)),
  ];
}
