import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { Dimensions, Platform } from 'react-native';

import { browserBackupFiles } from './browser-backup-files';
import { createFakes } from './fakes/create-fakes';
import { previewDatabaseFiles, previewFaults } from './preview-database-files';
import { App, type AppProps } from '../src/app/app';
import { createRandom } from '../src/domain/random';
import { captureView } from '../src/native/capture-view';
import { deviceDatabaseFiles } from '../src/native/database-files';
import { createDevice } from '../src/native/device';
import { createDeviceSpeaker } from '../src/native/device-speaker';
import { systemClock } from '../src/native/system-clock';

const fakes = createFakes();
const commonServices = {
  ...fakes,
  captureView,
  clock: systemClock,
  createId: randomUUID,
  random: Math.random,
};

/** The preview takes `?fontScale=2` and `?seed=text`, and exposes its fakes as `window.preview`. */
function createPreviewProps(): AppProps {
  const parameters = new URLSearchParams(window.location.search);
  const seed = parameters.get('seed');
  Object.assign(Dimensions.get('window'), { fontScale: Number(parameters.get('fontScale') ?? 1) });
  Object.assign(window, { preview: { ...fakes, faults: previewFaults } });
  return {
    services: {
      ...commonServices,
      backupFiles: browserBackupFiles,
      random: seed ? createRandom(seed) : Math.random,
    },
    databaseFiles: previewDatabaseFiles,
  };
}

function createExpoGoProps(): AppProps {
  return {
    services: { ...commonServices, device: createDevice(), speaker: createDeviceSpeaker() },
    databaseFiles: deviceDatabaseFiles,
  };
}

const props = Platform.OS === 'web' ? createPreviewProps() : createExpoGoProps();
registerRootComponent(() => createElement(App, props));
