import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LEVEL_CHOICES } from '@/components/form';
import {
  Badge,
  Button,
  Chips,
  EmptyState,
  Header,
  List,
  ListRow,
  Loaded,
  Screen,
} from '@/components/ui';
import type { Clip, PracticeResult } from '@/domain/documents/practice';
import { formatDuration } from '@/domain/duration';
import type { Level } from '@/domain/fields';
import type { Loadable } from '@/hooks/loadable';

type Props<Item> = {
  kind: PracticeResult['kind'];
  items: Loadable<Item[]>;
  titleOf: (item: Item) => string;
  detailOf: (item: Item) => string;
  onOpen: (itemId: string) => void;
  onAdd: (level?: Level) => void;
};

/** A teacher's own clips, newest first. */
export function ClipLibraryScreen<Item extends Clip>({
  kind,
  items,
  titleOf,
  detailOf,
  onOpen,
  onAdd,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [level, setLevel] = useState<Level | 'all'>('all');

  function shown(all: Item[]): Item[] {
    return all
      .filter((item) => level === 'all' || item.level === level)
      .sort((a, b) => b.createdAt - a.createdAt);
  }

  return (
    <Screen
      header={<Header title={t(`${kind}.title`)} subtitle={t('clips.library.shared')} />}
      footer={
        <Button
          icon="add"
          label={t('clips.library.add')}
          onPress={() => onAdd(level === 'all' ? undefined : level)}
        />
      }
    >
      <Chips<Level | 'all'>
        choices={[{ value: 'all', label: t('common.all') }, ...LEVEL_CHOICES]}
        value={level}
        onChange={setLevel}
      />
      <Loaded from={items}>
        {(all) => (
          <List
            key={level}
            items={shown(all)}
            onRefresh={items.refetch}
            empty={
              <EmptyState
                illustration={kind}
                title={t('clips.library.empty')}
                hint={t('clips.library.emptyHint')}
              />
            }
            renderRow={(item) => (
              <ListRow
                leading={<Badge tone="accent" label={item.level} />}
                title={titleOf(item)}
                subtitle={`${formatDuration(item.durationSec)} · ${detailOf(item)}`}
                onPress={() => onOpen(item.id)}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
