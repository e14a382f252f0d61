import { useState } from 'react';

import { useServices } from './services-context';
import { EVENING_START_HOUR } from '../domain/daily';
import { createClockTime, parseClockTime } from '../domain/settings';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { changeSettings } from '../store/settings-thunks';
import { BottomSheet } from '../ui/bottom-sheet';
import { Button } from '../ui/button';
import { formatClockTime } from '../ui/format';
import { Divider, Stack } from '../ui/layout';
import { ListRow } from '../ui/list-row';
import { Heading } from '../ui/text';
import { useTheme } from '../ui/theme';

type TimeSetting = 'amTime' | 'pmTime';

/** The two reminder times, each of which opens the time picker. */
export function ReminderTimes() {
  const dispatch = useAppDispatch();
  const { TimePicker } = useServices();
  const { scheme } = useTheme();
  const settings = useAppSelector((state) => state.settings);
  const [editedSetting, setEditedSetting] = useState<TimeSetting | null>(null);
  const closePicker = () => setEditedSetting(null);
  const isEveningEarly = parseClockTime(settings.pmTime).hour < EVENING_START_HOUR;

  return (
    <Stack>
      <ListRow
        icon="sunrise"
        title="Morning question"
        value={formatClockTime(settings.amTime)}
        onPress={() => setEditedSetting('amTime')}
      />
      <Divider />
      <ListRow
        icon="moon"
        title="Evening question"
        subtitle={isEveningEarly ? 'The evening question opens at 5 pm.' : undefined}
        value={formatClockTime(settings.pmTime)}
        onPress={() => setEditedSetting('pmTime')}
      />
      {editedSetting && (
        <TimePicker
          initialTime={parseClockTime(settings[editedSetting])}
          colorScheme={scheme}
          onCancel={closePicker}
          onConfirm={(time) => {
            dispatch(changeSettings({ [editedSetting]: createClockTime(time) }));
            closePicker();
          }}
          renderSheet={(control, onSave) => (
            <BottomSheet
              onClose={closePicker}
              actions={<Button label="Save time" onPress={onSave} />}
            >
              <Heading>{editedSetting === 'amTime' ? 'Morning' : 'Evening'} reminder</Heading>
              <Stack align="center">{control}</Stack>
            </BottomSheet>
          )}
        />
      )}
    </Stack>
  );
}
