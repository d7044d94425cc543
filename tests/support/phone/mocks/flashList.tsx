import { FlatList, type FlatListProps } from 'react-native';

export function FlashList<Item>(props: FlatListProps<Item>) {
  return <FlatList {...props} initialNumToRender={100} maintainVisibleContentPosition={null} />;
}
