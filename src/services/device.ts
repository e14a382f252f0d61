import type { ThemeSetting } from '../domain/settings';

export type HapticEffect = 'selection' | 'light' | 'success' | 'warning';

export interface Device {
  appVersion: string;
  playHaptic: (effect: HapticEffect) => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  /** Applies the theme to what the system draws: keyboard, dialogs and the root view. */
  setSystemTheme: (theme: ThemeSetting, backgroundColor: string) => void;
  hideSplashScreen: () => void;
}
