import type { ComponentType, ReactNode } from 'react';

import type { TimeOfDay } from '../domain/settings';

export interface TimePickerProps {
  initialTime: TimeOfDay;
  colorScheme: 'light' | 'dark';
  onConfirm: (time: TimeOfDay) => void;
  onCancel: () => void;
  /** Presents an inline `control` in the app's sheet. A picker with its own dialog ignores it. */
  renderSheet: (control: ReactNode, onSave: () => void) => ReactNode;
}

/** Shown for as long as it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
