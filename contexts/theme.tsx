import { createContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';

export const ThemeContext = createContext(LIGHT_THEME);

/** Follows the phone's setting in one place, where each text on screen would add its own listener. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
