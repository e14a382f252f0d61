import { sql, type RawBuilder } from 'kysely';

import type { Database } from './database';
import { getItemAt } from '../domain/collections';

/**
 * Runs `query`, which selects one JSON value as `json`, and parses it. For hundreds of records this
 * is several times faster than passing each row through the driver.
 */
export async function queryJson<Value>(
  database: Database,
  query: RawBuilder<unknown>,
): Promise<Value> {
  const { rows } = await sql<{ json: string }>`${query}`.execute(database);
  return JSON.parse(getItemAt(rows, 0).json);
}
