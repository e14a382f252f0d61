import { sql, type Dialect } from 'kysely';

import { createDatabase, type Database } from './database';
import { migrateDatabase, NewerDatabaseError } from './migrations';
import { removeRetiredQuestions } from './retired-questions';

/** The SQLite files of the app, by file name. */
export interface DatabaseFiles {
  /** The hash of the bundled content file. */
  contentVersion: string;
  open: (fileName: string) => Promise<Dialect>;
  getPath: (fileName: string) => string;
  /** Copies the bundled content to `fileName`, replacing it. The copy need not be atomic. */
  copyContent: (fileName: string) => Promise<void>;
  delete: (fileName: string) => Promise<void>;
}

export type OpenFailure = 'newer' | 'unreadable' | 'content';

export const MAIN_FILE_NAME = 'progress.db';
/** Used in place of the main file when that cannot be opened, which leaves it untouched. */
export const RECOVERY_FILE_NAME = 'progress-recovery.db';

/** Holds the whole search table, which is larger than the default page cache. */
const CONTENT_CACHE_KIB = 8192;

/** The version row is on the last page of the file, so an interrupted copy fails this check. */
async function attachContent(database: Database, path: string, version: string) {
  await sql`attach database ${path} as content`.execute(database);
  try {
    await database
      .selectFrom('contentMetadata')
      .selectAll()
      .where('version', '=', version)
      .executeTakeFirstOrThrow();
  } catch (error) {
    await sql`detach database content`.execute(database);
    throw error;
  }
}

async function installContent(database: Database, files: DatabaseFiles): Promise<void> {
  const fileName = `content-${files.contentVersion}.db`;
  const attach = () => attachContent(database, files.getPath(fileName), files.contentVersion);
  await attach().catch(async () => {
    await files.copyContent(fileName);
    await attach();
  });

  const installed = await database.selectFrom('installedContent').selectAll().executeTakeFirst();
  if (installed?.fileName === fileName) return;
  await database.transaction().execute(async (transaction) => {
    await removeRetiredQuestions(transaction);
    await transaction.deleteFrom('installedContent').execute();
    await transaction.insertInto('installedContent').values({ fileName }).execute();
  });
  // The older copy is already gone if the other learner's file was opened first.
  if (installed) await files.delete(installed.fileName).catch(() => undefined);
}

/** Opens and migrates the learner's file and attaches the content. It never deletes user data. */
export async function openDatabase(
  files: DatabaseFiles,
  fileName: string,
): Promise<{ database: Database } | { failure: OpenFailure; error: unknown }> {
  let database: Database | undefined;
  let failure: OpenFailure = 'unreadable';
  try {
    database = createDatabase(await files.open(fileName));
    await migrateDatabase(database);
    await sql`pragma journal_mode = wal`.execute(database);
    failure = 'content';
    await installContent(database, files);
    await sql.raw(`pragma content.cache_size = -${CONTENT_CACHE_KIB}`).execute(database);
    return { database };
  } catch (error) {
    await database?.destroy();
    return { failure: error instanceof NewerDatabaseError ? 'newer' : failure, error };
  }
}
