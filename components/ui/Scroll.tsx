import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { scrolling } from './scrolling';

type Props = { children: ReactNode; onRefresh?: () => Promise<unknown> };

export function Scroll({ children, onRefresh }: Props): ReactElement {
  const pull = usePullToRefresh(onRefresh);
  return (
    <View style={scrolling.area}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...pull} />}
        contentContainerStyle={[scrolling.content, styles.content]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACE.md } });
