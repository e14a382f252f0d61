import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from './src/app/app';
import { captureView } from './src/native/capture-view';
import { deviceDatabaseFiles } from './src/native/database-files';
import { createDevice } from './src/native/device';
import { deviceBackupFiles } from './src/native/device-backup-files';
import { createDeviceReminders } from './src/native/device-reminders';
import { deviceShareSheet } from './src/native/device-share-sheet';
import { createDeviceSpeaker } from './src/native/device-speaker';
import { DeviceTimePicker } from './src/native/device-time-picker';
import { systemClock } from './src/native/system-clock';
import type { Services } from './src/services/services';

const services: Services = {
  backupFiles: deviceBackupFiles,
  captureView,
  clock: systemClock,
  createId: randomUUID,
  device: createDevice(),
  random: Math.random,
  reminders: createDeviceReminders(),
  shareSheet: deviceShareSheet,
  speaker: createDeviceSpeaker(),
  TimePicker: DeviceTimePicker,
};

registerRootComponent(() => createElement(App, { services, databaseFiles: deviceDatabaseFiles }));
