import { CamelCasePlugin, Kysely, type Dialect } from 'kysely';

import type { ContentTables } from './content-tables';
import type { UserTables } from './user-tables';

/**
 * The learner's file with the content file attached. A transaction has the same type; inside one,
 * a query on the outer instance would deadlock.
 */
export type Database = Kysely<UserTables & ContentTables>;

export function createDatabase(dialect: Dialect): Database {
  return new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
}
