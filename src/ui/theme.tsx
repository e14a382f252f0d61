import { createContext, use, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { COLOR_SCHEMES, type Colors, type ColorScheme } from './colors';
import type { ThemeSetting } from '../domain/settings';

const LARGE_TEXT_SCALE = 1.3;
const MAX_BAR_SCALE = 1.5;
const NARROW_WIDTH = 380;
/** The window width, at a font scale of 1, that a long word needs beside an icon and a control. */
const MIN_INLINE_WIDTH = 240;

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  fontScale: number;
  /** Side-by-side layouts stack from this font scale. */
  isLargeText: boolean;
  isNarrow: boolean;
  /** Text takes a line of its own, because a long word would not fit beside controls. */
  usesStackedLayout: boolean;
}

function createTheme(scheme: ColorScheme, fontScale: number, width: number): Theme {
  const isNarrow = width < NARROW_WIDTH;
  const usesStackedLayout = width / fontScale < MIN_INLINE_WIDTH;
  const isLargeText = fontScale >= LARGE_TEXT_SCALE;
  return {
    scheme,
    colors: COLOR_SCHEMES[scheme],
    fontScale,
    isLargeText,
    isNarrow,
    usesStackedLayout,
  };
}

const FIXED_LIGHT_THEME = createTheme('light', 1, NARROW_WIDTH);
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
  return <ThemeContext value={createTheme(scheme, fontScale, width)}>{children}</ThemeContext>;
}

/** Ignores the learner's theme and font scale, for an image that must look the same everywhere. */
export function FixedLightTheme({ children }: { children: ReactNode }) {
  return <ThemeContext value={FIXED_LIGHT_THEME}>{children}</ThemeContext>;
}

/** Limits the font scale in bars and charts, which do not scroll and must leave room for content. */
export function LimitedFontScale({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const limit = theme.isNarrow ? LARGE_TEXT_SCALE : MAX_BAR_SCALE;
  return (
    <ThemeContext value={{ ...theme, fontScale: Math.min(theme.fontScale, limit) }}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
