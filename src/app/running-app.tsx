import { ClockWatcher } from './clock-watcher';
import { Navigator } from './navigator';
import { useAppSelector } from '../store/hooks';
import { ThemeProvider } from '../ui/theme';

export function RunningApp() {
  return (
    <ThemeProvider setting={useAppSelector(({ settings }) => settings.theme)}>
      <ClockWatcher />
      <Navigator />
    </ThemeProvider>
  );
}
