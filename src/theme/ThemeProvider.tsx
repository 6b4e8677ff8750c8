import { createContext, useContext, useMemo, type ReactNode } from 'react';

import { darkColors, lightColors, type Colors } from './colors';
import { MAX_FONT_SCALE } from './tokens';

const LARGE_TEXT_FONT_SCALE = 1.3;

export type Theme = {
  colors: Colors;
  isDark: boolean;
  fontScale: number;
  /** True when side-by-side text should be stacked instead. */
  isLargeText: boolean;
};

type Props = { isDark: boolean; fontScale: number; children: ReactNode };

function createTheme(isDark: boolean, fontScale: number): Theme {
  return {
    colors: isDark ? darkColors : lightColors,
    isDark,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
  };
}

const ThemeContext = createContext(createTheme(false, 1));

export function ThemeProvider({ isDark, fontScale, children }: Props): ReactNode {
  const theme = useMemo(() => createTheme(isDark, fontScale), [isDark, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
