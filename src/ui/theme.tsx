import { createContext, use, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { COLOR_SCHEMES, type Colors, type ColorScheme } from './colors';
import type { ThemeSetting } from '../domain/settings';

const LARGE_TEXT_SCALE = 1.3;
const NARROW_WIDTH = 380;

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  fontScale: number;
  /** Side-by-side layouts stack from this font scale. */
  isLargeText: boolean;
  isNarrow: boolean;
}

function createTheme(scheme: ColorScheme, fontScale: number, isNarrow: boolean): Theme {
  const isLargeText = fontScale >= LARGE_TEXT_SCALE;
  return { scheme, colors: COLOR_SCHEMES[scheme], fontScale, isLargeText, isNarrow };
}

const FIXED_LIGHT_THEME = createTheme('light', 1, false);
const ThemeContext = createContext(FIXED_LIGHT_THEME);

export function ThemeProvider({
  setting,
  children,
}: {
  setting: ThemeSetting;
  children: ReactNode;
}) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale, width } = useWindowDimensions();
  const scheme = setting === 'system' ? systemScheme : setting;
  const isNarrow = width < NARROW_WIDTH;
  return <ThemeContext value={createTheme(scheme, fontScale, isNarrow)}>{children}</ThemeContext>;
}

/** Ignores the learner's theme and font scale, for an image that must look the same everywhere. */
export function FixedLightTheme({ children }: { children: ReactNode }) {
  return <ThemeContext value={FIXED_LIGHT_THEME}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
