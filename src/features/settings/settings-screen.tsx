import { About } from './about';
import { BackupSettings } from './backup-settings';
import { ReminderSettings } from './reminder-settings';
import { ResetProgress } from './reset-progress';
import { SpeechRateSetting } from './speech-rate-setting';
import { BackBar, Screen } from '../../common/screen';
import { DAILY_GOALS, type ThemeSetting } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeSettings } from '../../store/settings-thunks';
import { SegmentedControl } from '../../ui/choice';
import { Content, Divider, Stack } from '../../ui/layout';
import { Heading } from '../../ui/text';

const THEME_OPTIONS: { value: ThemeSetting; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];
const GOAL_OPTIONS = DAILY_GOALS.map((value) => ({ value, label: String(value) }));

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  return (
    <Screen header={<BackBar title="Settings" />}>
      <Content gap="xl" paddingVertical="sm">
        <Stack gap="sm">
          <Heading variant="titleSmall">Theme</Heading>
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => dispatch(changeSettings({ theme }))}
          />
        </Stack>
        <Stack gap="sm">
          <Heading variant="titleSmall">Questions a day</Heading>
          <SegmentedControl<number>
            label="Questions a day"
            options={GOAL_OPTIONS}
            value={settings.dailyGoal}
            onChange={(dailyGoal) => dispatch(changeSettings({ dailyGoal }))}
          />
        </Stack>
        <Stack gap="xs">
          <ReminderSettings />
          <SpeechRateSetting />
        </Stack>
        <Stack paddingVertical="xs">
          <BackupSettings />
          <Divider />
          <ResetProgress />
          <Divider />
          <About />
        </Stack>
      </Content>
    </Screen>
  );
}
