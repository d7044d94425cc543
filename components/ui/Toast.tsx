import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { DURATION, TOAST_MS } from '@/constants/motion';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { hideToast, useToast } from '@/hooks/useToast';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICONS = { right: 'checkmark-circle', wrong: 'alert-circle', reward: 'star' } as const;

const OFFLINE_BANNER_HEIGHT = 22;

// A sheet is a window of its own, so while one is open the toast is drawn in it.
const useOpenSheets = create(() => 0);

export function SheetToast(): ReactElement {
  useEffect(() => {
    useOpenSheets.setState((open) => open + 1);
    return () => useOpenSheets.setState((open) => open - 1);
  }, []);
  return <ToastBubble />;
}

export function AppToast(): ReactElement | null {
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);

  return useOpenSheets() > 0 ? null : <ToastBubble />;
}

function ToastBubble(): ReactElement | null {
  const { toast } = useToast();
  const theme = useTheme();
  const styles = useStyles();
  const online = useOnline();
  const top = useSafeAreaInsets().top + SIZE.header + (online ? 0 : OFFLINE_BANNER_HEIGHT);
  if (!toast) return null;
  return (
    <Animated.View entering={FadeIn.duration(DURATION.quick)} style={[styles.place, { top }]}>
      <Row role="alert" style={[styles.bubble, { backgroundColor: theme[toast.tone] }]}>
        <Icon name={ICONS[toast.tone]} tone="onAccent" />
        <Text variant="strong" tone="onAccent" style={styles.text}>
          {toast.text}
        </Text>
      </Row>
    </Animated.View>
  );
}

const useStyles = themedStyles((theme) => ({
  place: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    width: '100%',
    maxWidth: SIZE.column - 2 * SPACE.lg,
    minHeight: SIZE.tap,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    boxShadow: theme.cardShadow,
  },
  text: { flexShrink: 1 },
}));
