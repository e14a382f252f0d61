import type { Database } from '../db/database';
import type { Services } from '../services/services';
import type { TaskQueue } from './task-queue';

/** The extra argument of every thunk and query. */
export interface Dependencies {
  database: Database;
  services: Services;
  writeQueue: TaskQueue;
  reminderQueue: TaskQueue;
}
