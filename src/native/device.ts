import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import packageManifest from '../../package.json';
import type { Device, HapticEffect } from '../services/device';

const HAPTICS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** Holds the splash screen until `hideSplashScreen`, so the first frame has the stored theme. */
export function createDevice(): Device {
  void SplashScreen.preventAutoHideAsync();
  return {
    appVersion: packageManifest.version,
    playHaptic: (effect) => void HAPTICS[effect](),
    keepScreenAwake: () => {
      const activation = activateKeepAwakeAsync();
      return () => void activation.then(() => deactivateKeepAwake());
    },
    setSystemTheme: (theme, backgroundColor) => {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
      void setBackgroundColorAsync(backgroundColor);
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
