import {
  BACKUP_FORMAT,
  BACKUP_TABLE_NAMES,
  BACKUP_VERSION,
  type Backup,
  type BackupTables,
} from './backup-format';
import type { Database } from './database';
import { getAnswerTotals } from './progress';
import { removeRetiredQuestions } from './retired-questions';
import type { LocalDate } from '../domain/calendar';
import { sumBy } from '../domain/collections';

const SUMMARY_TABLE_NAMES = ['dayStat', 'activeRun', 'questionProgress'] as const;
const INSERT_BATCH_SIZE = 500;

export interface ProgressCounts {
  answerCount: number;
  bookmarkCount: number;
  cardCount: number;
  badgeCount: number;
}

export async function createBackup(database: Database, today: LocalDate): Promise<Backup> {
  const tables = await database.transaction().execute(async (transaction) => {
    const entries = [];
    for (const name of BACKUP_TABLE_NAMES) {
      entries.push([name, await transaction.selectFrom(name).selectAll().execute()]);
    }
    return Object.fromEntries(entries) as BackupTables;
  });
  return { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedOn: today, tables };
}

async function deleteProgress(transaction: Database): Promise<void> {
  for (const name of [...BACKUP_TABLE_NAMES, ...SUMMARY_TABLE_NAMES].reverse()) {
    await transaction.deleteFrom(name).execute();
  }
}

/** Deletes everything except the settings, in one transaction. */
export function resetProgress(database: Database): Promise<void> {
  return database.transaction().execute(deleteProgress);
}

/** Replaces all progress in one transaction. `onProgress` receives the share of rows inserted. */
export function restoreBackup(
  database: Database,
  backup: Backup,
  onProgress: (share: number) => void,
): Promise<void> {
  // The summary triggers take the first inserted attempt of a question as its first answer.
  const attempt = [...backup.tables.attempt].sort((first, second) => first.id - second.id);
  const tables = { ...backup.tables, attempt };
  const rowCount = sumBy(BACKUP_TABLE_NAMES, (name) => tables[name].length);
  return database.transaction().execute(async (transaction) => {
    await deleteProgress(transaction);
    let insertedCount = 0;
    for (const name of BACKUP_TABLE_NAMES) {
      for (let start = 0; start < tables[name].length; start += INSERT_BATCH_SIZE) {
        const rows = tables[name].slice(start, start + INSERT_BATCH_SIZE);
        await transaction.insertInto(name).values(rows).execute();
        insertedCount += rows.length;
        onProgress(insertedCount / rowCount);
      }
    }
    await removeRetiredQuestions(transaction);
  });
}

export function countBackupProgress({ tables }: Backup): ProgressCounts {
  return {
    answerCount: tables.attempt.filter(({ answer }) => answer !== null).length,
    bookmarkCount: tables.bookmark.length,
    cardCount: tables.cardProgress.length,
    badgeCount: tables.badge.length,
  };
}

export async function countStoredProgress(database: Database): Promise<ProgressCounts> {
  const countRows = async (name: keyof BackupTables) => {
    const row = await database
      .selectFrom(name)
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    return row.count;
  };
  return {
    answerCount: (await getAnswerTotals(database)).answerCount,
    bookmarkCount: await countRows('bookmark'),
    cardCount: await countRows('cardProgress'),
    badgeCount: await countRows('badge'),
  };
}
