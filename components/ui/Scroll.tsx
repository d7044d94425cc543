import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { FaultScrollView } from './FaultScrollView';
import { scrolling } from './scrolling';

type Props = { children: ReactNode; onRefresh?: () => Promise<unknown> };

export function Scroll({ children, onRefresh }: Props): ReactElement {
  const pull = usePullToRefresh(onRefresh);
  return (
    <View style={scrolling.area}>
      <FaultScrollView
        refreshControl={onRefresh && <RefreshControl {...pull} />}
        contentContainerStyle={[scrolling.content, styles.content]}
      >
        {children}
      </FaultScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACE.md } });
