import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';

import contentManifest from '../../assets/content-version.json';
import type { Database } from '../../src/db/database';
import { openDatabase } from '../../src/db/open-database';

const CONTENT_PATH = path.resolve(__dirname, '../../assets/content.db');

/** Opens a learner's database at `filePath` in Node, with the built content attached. */
export async function openNodeDatabase(filePath = ':memory:'): Promise<Database> {
  const rejectChange = () =>
    Promise.reject(new Error(`${CONTENT_PATH} is out of date; run content:build`));
  const files = {
    contentVersion: contentManifest.version,
    open: async () => new SqliteDialect({ database: new Sqlite(filePath) }),
    getPath: () => CONTENT_PATH,
    copyContent: rejectChange,
    delete: rejectChange,
  };
  const result = await openDatabase(files, filePath);
  if ('failure' in result) throw result.error;
  return result.database;
}
