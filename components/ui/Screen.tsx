import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Column } from './Layout';
import { OfflineBanner } from './OfflineBanner';

type Props = {
  header?: ReactNode;
  /** Put what can overflow in a `Scroll` or a `List`. */
  children: ReactNode;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
};

/** The page behind every screen: one centred column, clear of the system's bars and the keyboard. */
export function Screen({ header, children, footer }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const clearance = { paddingTop: insets.top, paddingBottom: aboveTabBar ? 0 : insets.bottom };
  return (
    <LinearGradient colors={useTheme().page} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-clearance.paddingBottom}
        style={styles.fill}
      >
        <View style={[styles.column, clearance]}>
          <OfflineBanner />
          {header}
          <Column fill gap="sm" style={footer ? styles.aboveFooter : null}>
            {children}
          </Column>
          {footer ? <Footer>{footer}</Footer> : null}
        </View>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

/** A screen's `footer`. A step that brings its own buttons puts one under its content. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={styles.footer}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
  },
  aboveFooter: { marginBottom: SPACE.sm },
  footer: { paddingBottom: SPACE.md },
});
