import packageManifest from '../../package.json';
import type { ThemeSetting } from '../../src/domain/settings';
import type { Device, HapticEffect } from '../../src/services/device';

export class FakeDevice implements Device {
  readonly appVersion = packageManifest.version;
  readonly haptics: HapticEffect[] = [];
  isScreenAwake = false;
  isSplashVisible = true;
  systemTheme: ThemeSetting = 'system';

  playHaptic = (effect: HapticEffect): void => {
    this.haptics.push(effect);
  };

  keepScreenAwake = (): (() => void) => {
    this.isScreenAwake = true;
    return () => {
      this.isScreenAwake = false;
    };
  };

  setSystemTheme = (theme: ThemeSetting): void => {
    this.systemTheme = theme;
  };

  hideSplashScreen = (): void => {
    this.isSplashVisible = false;
  };
}
