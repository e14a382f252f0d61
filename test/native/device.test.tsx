import { fireEvent, render, screen } from '@testing-library/react-native';
import { deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, Button, Platform } from 'react-native';

import { createDevice } from '../../src/native/device';
import { DeviceTimePicker } from '../../src/native/device-time-picker';
import { systemClock } from '../../src/native/system-clock';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test('the time picker starts at the given time and confirms the chosen one', () => {
  const onConfirm = jest.fn();
  const renderSheet = (control, onSave) => (
    <>
      {control}
      <Button title="Save" onPress={onSave} />
    </>
  );
  render(
    <DeviceTimePicker
      initialTime={{ hour: 8, minute: 5 }}
      colorScheme="dark"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
      renderSheet={renderSheet}
    />,
  );
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  expect(picker.props.value.toTimeString()).toMatch(/^08:05/);

  fireEvent(picker, 'valueChange', {}, new Date(2025, 0, 15, 21, 45));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Save'));

  expect(onConfirm.mock.calls).toEqual([[{ hour: 21, minute: 45 }]]);
});

test('the screen may sleep again only after the release', async () => {
  const release = createDevice().keepScreenAwake();
  await jest.runAllTimersAsync();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  release();
  await jest.runAllTimersAsync();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('the system theme removes the override of the colour scheme', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  createDevice().setSystemTheme('system', '#FAF8F3');
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

test('the system clock gives the local date and hour', () => {
  jest.setSystemTime(new Date('2027-03-15T20:00:00Z'));
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-330);
  expect(systemClock.getNow()).toMatchObject({ date: '2027-03-16', hour: 1 });
});
