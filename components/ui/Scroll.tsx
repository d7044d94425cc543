import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { scrolling } from './scrolling';

type Props = { children: ReactNode; onRefresh?: () => Promise<unknown> };

export function Scroll({ children, onRefresh }: Props): ReactElement {
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      style={scrolling.area}
      contentContainerStyle={[scrolling.content, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACE.md } });
