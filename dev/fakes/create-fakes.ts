import { FakeBackupFiles } from './fake-backup-files';
import { FakeDevice } from './fake-device';
import { FakeReminders } from './fake-reminders';
import { FakeShareSheet } from './fake-share-sheet';
import { FakeSpeaker } from './fake-speaker';
import { FakeTimePicker } from './fake-time-picker';

/** Returns the services that need a native build, as fakes for the dev entry and the tests. */
export function createFakes() {
  return {
    backupFiles: new FakeBackupFiles(),
    device: new FakeDevice(),
    reminders: new FakeReminders(),
    shareSheet: new FakeShareSheet(),
    speaker: new FakeSpeaker(),
    TimePicker: FakeTimePicker,
  };
}
