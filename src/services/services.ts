import type { BackupFiles } from './backup-files';
import type { Clock } from './clock';
import type { Device } from './device';
import type { ReminderScheduler } from './reminder-scheduler';
import type { CaptureView, ShareSheet } from './share-sheet';
import type { Speaker } from './speaker';
import type { TimePicker } from './time-picker';
import type { Random } from '../domain/random';

/** Everything that differs between the phone, the preview and the tests, apart from the database. */
export interface Services {
  backupFiles: BackupFiles;
  captureView: CaptureView;
  clock: Clock;
  createId: () => string;
  device: Device;
  random: Random;
  reminders: ReminderScheduler;
  shareSheet: ShareSheet;
  speaker: Speaker;
  TimePicker: TimePicker;
}
