import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { Column } from './Layout';
import { Scroll } from './Scroll';
import { scrolling } from './scrolling';

type Props<Item> = Pick<
  FlashListProps<Item>,
  'getItemType' | 'onEndReached' | 'onViewableItemsChanged' | 'viewabilityConfig'
> & {
  items: readonly Item[];
  /** Rows are recycled, so one keeps no state of its own. */
  renderRow: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty: ReactElement;
  onRefresh?: () => Promise<unknown>;
};

/** Draws only the rows in view. */
export function List<Item extends { id: string }>({
  items,
  renderRow,
  header,
  footer,
  empty,
  onRefresh,
  ...props
}: Props<Item>): ReactElement {
  const pull = usePullToRefresh(onRefresh);
  if (items.length === 0 && !header) return <Scroll onRefresh={onRefresh}>{empty}</Scroll>;
  return (
    <View style={scrolling.area}>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View style={styles.spaced}>{renderRow(item, index)}</View>
        )}
        ListHeaderComponent={header && <Column style={styles.spaced}>{header}</Column>}
        ListFooterComponent={footer}
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrolling.content}
        {...pull}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: SPACE.sm } });
