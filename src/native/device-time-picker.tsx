import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import type { TimeOfDay } from '../domain/settings';
import type { TimePickerProps } from '../services/time-picker';

function getTimeOfDay(date: Date): TimeOfDay {
  return { hour: date.getHours(), minute: date.getMinutes() };
}

/** Android opens the system dialog. iOS has only an inline wheel, which goes in the app's sheet. */
export function DeviceTimePicker(props: TimePickerProps) {
  const { initialTime, colorScheme, onConfirm, onCancel, renderSheet } = props;
  // A fixed January date has no daylight-saving change that could shift the hour.
  const [value, setValue] = useState(new Date(2025, 0, 15, initialTime.hour, initialTime.minute));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="time"
        value={value}
        onValueChange={(_, date) => onConfirm(getTimeOfDay(date))}
        onDismiss={onCancel}
      />
    );
  }
  return renderSheet(
    <DateTimePicker
      mode="time"
      display="spinner"
      themeVariant={colorScheme}
      value={value}
      onValueChange={(_, date) => setValue(date)}
    />,
    () => onConfirm(getTimeOfDay(value)),
  );
}
