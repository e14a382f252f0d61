import type { Database } from './database';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';

export async function getSettings(database: Database): Promise<Settings> {
  const rows = await database.selectFrom('setting').selectAll().execute();
  const storedSettings = Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export async function saveSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  await database.replaceInto('setting').values(rows).execute();
}
