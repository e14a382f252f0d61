import type { TaskQueue } from './task-queue';
import type { Database } from '../db/database';
import type { Services } from '../services/services';

/** The extra argument of every thunk and query. */
export interface Dependencies {
  database: Database;
  services: Services;
  writeQueue: TaskQueue;
  reminderQueue: TaskQueue;
}
