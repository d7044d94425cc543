import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';
import { ThemeContext } from '@/contexts/theme';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each theme, and gives a hook that picks the right one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const dark = StyleSheet.create(build(DARK_THEME));
  const light = StyleSheet.create(build(LIGHT_THEME));
  return function useStyles(): Styles {
    return useTheme() === DARK_THEME ? dark : light;
  };
}
