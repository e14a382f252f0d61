import { openDatabaseAsync, type SQLiteBindParams } from 'expo-sqlite';
import { ExpoDialect } from 'kysely-expo';

import type { DatabaseFiles } from '../src/db/open-database';
import { deviceDatabaseFiles } from '../src/native/database-files';

/** How many of the next statements fail. Set them from the browser console to see error states. */
export const previewFaults = { failingWriteCount: 0, failingReadCount: 0 };

function injectFaults(
  counter: keyof typeof previewFaults,
  execute: (source: string, parameters: SQLiteBindParams) => Promise<unknown>,
): typeof execute {
  return (source, parameters) => {
    if (previewFaults[counter] === 0) return execute(source, parameters);
    previewFaults[counter] -= 1;
    return Promise.reject(new Error(`injected failure, because ${counter} was above 0`));
  };
}

export const previewDatabaseFiles: DatabaseFiles = {
  ...deviceDatabaseFiles,
  open: async (fileName) => {
    const database = await openDatabaseAsync(fileName);
    Object.assign(database, {
      // kysely-expo calls `execSync` once, which needs SharedArrayBuffer in a browser.
      execSync: (source: string) => void database.execAsync(source),
      runAsync: injectFaults('failingWriteCount', database.runAsync.bind(database)),
      getAllAsync: injectFaults('failingReadCount', database.getAllAsync.bind(database)),
    });
    return new ExpoDialect({ database });
  },
};
