import { openNodeDatabase } from './node-database';
import { simulateHistory, type HistoryOptions } from './simulate-history';
import { createBackup } from '../../src/db/backup';

export const SAMPLE_HISTORY = { seed: 'sample', dayCount: 60, attemptCount: 900 };

/** Returns the text of a backup file that holds a simulated history. */
export async function createSampleBackup(options: HistoryOptions): Promise<string> {
  const database = await openNodeDatabase();
  await simulateHistory(database, options);
  const backup = await createBackup(database, options.lastDate);
  await database.destroy();
  return JSON.stringify(backup);
}
