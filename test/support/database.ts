import { TestDatabaseFiles } from './test-database-files';
import { MAIN_FILE_NAME, openDatabase } from '../../src/db/open-database';

export const TODAY = '2027-03-15';

export async function openTestDatabase(files = new TestDatabaseFiles()) {
  const result = await openDatabase(files, MAIN_FILE_NAME);
  if ('failure' in result) throw result.error;
  return { files, database: result.database };
}

/** Returns every row of every table of progress, summaries included. */
export function dumpProgress(files) {
  const tables = files.query(
    "select name from sqlite_schema where type = 'table' and name not in ('setting', 'installed_content')",
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, files.query(`select * from ${name} order by 1, 2`)]),
  );
}
