import type { Database } from '../db/database';
import {
  MAIN_FILE_NAME,
  openDatabase,
  RECOVERY_FILE_NAME,
  type DatabaseFiles,
  type OpenFailure,
} from '../db/open-database';
import type { Services } from '../services/services';
import { initialiseStore } from '../store/lifecycle-thunks';
import { createStore, type AppStore } from '../store/store';
import { TaskQueue } from '../store/task-queue';

export interface StartedApp {
  store: AppStore;
  /** Stores the queued writes if it can, then closes the database. */
  stop: () => Promise<void>;
}

export type Startup = StartedApp | { failure: OpenFailure };

async function createStartedApp(database: Database, services: Services): Promise<Startup> {
  const writeQueue = new TaskQueue();
  const store = createStore({ database, services, writeQueue, reminderQueue: new TaskQueue() });
  const stop = async () => {
    await writeQueue.run();
    await database.destroy();
  };
  try {
    await store.dispatch(initialiseStore());
    return { store, stop };
  } catch {
    await database.destroy();
    return { failure: 'unreadable' };
  }
}

export async function startWithFile(
  files: DatabaseFiles,
  services: Services,
  fileName: string,
): Promise<Startup> {
  const result = await openDatabase(files, fileName);
  return 'failure' in result ? result : createStartedApp(result.database, services);
}

/** Starts on the main file. If that is unreadable, a recovery file that is already in use follows. */
export async function startApp(files: DatabaseFiles, services: Services): Promise<Startup> {
  const startup = await startWithFile(files, services, MAIN_FILE_NAME);
  if (!('failure' in startup) || startup.failure !== 'unreadable') return startup;
  const recovery = await startWithFile(files, services, RECOVERY_FILE_NAME);
  if ('failure' in recovery) return startup;
  if (recovery.store.getState().settings.onboarded) return recovery;
  await recovery.stop();
  return startup;
}
