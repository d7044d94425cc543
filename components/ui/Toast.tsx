import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { DURATION, TOAST_MS } from '@/constants/motion';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { hideToast, useToast } from '@/hooks/useToast';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICONS = { right: 'checkmark-circle', wrong: 'alert-circle', reward: 'star' } as const;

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
  const top = useSafeAreaInsets().top + SPACE.sm;
  if (!toast) return null;
  return (
    <Animated.View entering={FadeIn.duration(DURATION.quick)} style={[styles.place, { top }]}>
      <Row role="alert" style={[styles.bubble, { borderColor: theme[toast.tone] }]}>
        <Icon name={ICONS[toast.tone]} tone={toast.tone} />
        <Text variant="strong" style={styles.text}>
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
    maxWidth: '100%',
    minHeight: SIZE.tap,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    backgroundColor: theme.card[0],
    boxShadow: theme.cardShadow,
  },
  text: { flexShrink: 1 },
}));
