import { invalidateUserData } from './api';
import type { AppThunk } from './store';
import { writesSettled } from './toast-slice';
import type { Database } from '../db/database';

/** Runs the queued writes, starting with one that failed, and shows or hides the retry toast. */
export function flushWrites(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { writeQueue }) => {
    const isSaved = await writeQueue.run();
    if (getState().toast.hasUnsavedWrites === isSaved) dispatch(writesSettled({ isSaved }));
    return isSaved;
  };
}

/**
 * Queues an idempotent write. With `invalidates`, screens read their data again once it is stored;
 * a write made during play leaves that to a later one, so that hidden screens do no work.
 */
export function enqueueWrite(
  write: (database: Database) => Promise<void>,
  { invalidates }: { invalidates: boolean },
): AppThunk {
  return (dispatch, _, { database, writeQueue }) => {
    void writeQueue.add(async () => {
      await write(database);
      if (invalidates) dispatch(invalidateUserData());
    });
    void dispatch(flushWrites());
  };
}
