import { useAppSelector } from '../store/hooks';
import { ThemeProvider } from '../ui/theme';
import { ClockWatcher } from './clock-watcher';
import { Navigator } from './navigator';

export function RunningApp() {
  return (
    <ThemeProvider setting={useAppSelector(({ settings }) => settings.theme)}>
      <ClockWatcher />
      <Navigator />
    </ThemeProvider>
  );
}
