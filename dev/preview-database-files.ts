import { openDatabaseAsync, type SQLiteBindParams } from 'expo-sqlite';
import { ExpoDialect } from 'kysely-expo';

import type { DatabaseFiles } from '../src/db/open-database';
import { deviceDatabaseFiles } from '../src/native/database-files';

/** Set `failingWriteCount` from the browser console to see the retry toast. */
export const previewFaults = { failingWriteCount: 0 };

export const previewDatabaseFiles: DatabaseFiles = {
  ...deviceDatabaseFiles,
  open: async (fileName) => {
    const database = await openDatabaseAsync(fileName);
    // kysely-expo calls `execSync` once, which needs SharedArrayBuffer in a browser.
    database.execSync = (source) => void database.execAsync(source);
    const runAsync = database.runAsync.bind(database);
    const runOrFail = (source: string, parameters: SQLiteBindParams) => {
      if (previewFaults.failingWriteCount === 0) return runAsync(source, parameters);
      previewFaults.failingWriteCount -= 1;
      return Promise.reject(new Error('injected write failure'));
    };
    Object.assign(database, { runAsync: runOrFail });
    return new ExpoDialect({ database });
  },
};
