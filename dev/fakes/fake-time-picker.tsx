import { useState } from 'react';

import type { TimePickerProps } from '../../src/services/time-picker';
import { IconButton } from '../../src/ui/button';
import { Row, Stack } from '../../src/ui/layout';
import { Text } from '../../src/ui/text';

interface StepperProps {
  unit: string;
  value: number;
  valueCount: number;
  onChange: (value: number) => void;
}

function Stepper({ unit, value, valueCount, onChange }: StepperProps) {
  const step = (difference: number) => onChange((value + difference + valueCount) % valueCount);
  return (
    <Stack align="center">
      <IconButton icon="chevron-up" label={`One ${unit} later`} onPress={() => step(1)} />
      <Stack
        align="center"
        background="surfaceMuted"
        radius="md"
        padding="md"
        style={{ minWidth: 96 }}
      >
        <Text variant="displayMedium">{String(value).padStart(2, '0')}</Text>
      </Stack>
      <IconButton icon="chevron-down" label={`One ${unit} earlier`} onPress={() => step(-1)} />
    </Stack>
  );
}

export function FakeTimePicker({ initialTime, onConfirm, renderSheet }: TimePickerProps) {
  const [time, setTime] = useState(initialTime);
  return renderSheet(
    <Row gap="sm">
      <Stepper
        unit="hour"
        value={time.hour}
        valueCount={24}
        onChange={(hour) => setTime({ ...time, hour })}
      />
      <Text variant="displayMedium">:</Text>
      <Stepper
        unit="minute"
        value={time.minute}
        valueCount={60}
        onChange={(minute) => setTime({ ...time, minute })}
      />
    </Row>,
    () => onConfirm(time),
  );
}
