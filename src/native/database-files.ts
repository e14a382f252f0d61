import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  importDatabaseFromAssetAsync,
  openDatabaseAsync,
} from 'expo-sqlite';
import { ExpoDialect } from 'kysely-expo';

import contentManifest from '../../assets/content-version.json';
import contentAssetId from '../../assets/content.db';
import type { DatabaseFiles } from '../db/open-database';

export const deviceDatabaseFiles: DatabaseFiles = {
  contentVersion: contentManifest.version,
  // A shared connection would keep the content attached from an earlier start of the app.
  open: async (fileName) =>
    new ExpoDialect({ database: await openDatabaseAsync(fileName, { useNewConnection: true }) }),
  getPath: (fileName) => `${defaultDatabaseDirectory}/${fileName}`,
  copyContent: (fileName) =>
    importDatabaseFromAssetAsync(fileName, { assetId: contentAssetId, forceOverwrite: true }),
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
