import { ReminderTimes } from '../../common/reminder-times';
import { useServices } from '../../common/services-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeSettings, turnOnReminders } from '../../store/settings-thunks';
import { LinkButton } from '../../ui/button';
import { Disc, Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

export function ReminderSettings() {
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  const isOn = useAppSelector(({ settings }) => settings.remindersOn);
  const hasPermission = useAppSelector(({ device }) => device.hasNotificationPermission);
  const toggleReminders = () =>
    isOn ? dispatch(changeSettings({ remindersOn: false })) : void dispatch(turnOnReminders());

  return (
    <Stack>
      <Touchable role="switch" aria-label="Reminders" aria-checked={isOn} onPress={toggleReminders}>
        <Row gap="sm">
          <Text fill variant="titleSmall">
            Reminders
          </Text>
          <Row
            radius="full"
            padding="xs"
            justify={isOn ? 'flex-end' : 'flex-start'}
            background={isOn ? 'selected' : 'borderStrong'}
            style={{ width: 52 }}
          >
            <Disc size={24} background="onStatus" />
          </Row>
        </Row>
      </Touchable>
      {isOn && !hasPermission && (
        <Notice
          tone="warning"
          icon="bell-off"
          message="Notifications are off in system settings."
          action={
            <LinkButton
              color="warning"
              label="Open system settings"
              onPress={() => void reminders.openSystemSettings()}
            />
          }
        />
      )}
      {isOn && <ReminderTimes />}
    </Stack>
  );
}
