import { invalidateUserData } from './api';
import { loadProgress } from './lifecycle-thunks';
import { progressReplaced } from './progress-replaced';
import type { AppThunk } from './store';
import { showError, toastShown } from './toast-slice';
import { enqueueWrite, flushWrites } from './writes';
import {
  countBackupProgress,
  createBackup,
  resetProgress,
  restoreBackup,
  type ProgressCounts,
} from '../db/backup';
import { parseBackup, type Backup, type BackupProblem } from '../db/backup-format';
import type { Database } from '../db/database';
import { saveSettings } from '../db/settings';
import { BACKUP_SIZE_LIMIT_BYTES } from '../domain/backup-limit';

/**
 * Runs `replace`, then drops the sessions in memory and the queued writes, which belong to the old
 * progress. If `replace` fails, nothing has changed and false is returned.
 */
function replaceProgress(
  replace: (database: Database) => Promise<void>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { database, writeQueue }) => {
    try {
      await writeQueue.runInsteadOfQueued(async () => {
        await replace(database);
        dispatch(progressReplaced());
      });
    } catch {
      return false;
    }
    // A settings change may have been among the dropped writes.
    const { settings } = getState();
    dispatch(enqueueWrite((target) => saveSettings(target, settings), { invalidates: false }));
    await dispatch(loadProgress());
    dispatch(invalidateUserData());
    return true;
  };
}

export function resetAllProgress(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const isReset = await dispatch(replaceProgress(resetProgress));
    dispatch(
      isReset
        ? toastShown({ kind: 'info', message: 'Your progress has been reset.' })
        : showError('Couldn’t reset your progress. Nothing was changed.'),
    );
  };
}

export function applyBackup(
  backup: Backup,
  onProgress: (share: number) => void,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const isRestored = await dispatch(
      replaceProgress((database) => restoreBackup(database, backup, onProgress)),
    );
    dispatch(
      isRestored
        ? toastShown({ kind: 'info', message: 'Your progress has been restored.' })
        : showError('Couldn’t restore the backup. Nothing was changed.'),
    );
  };
}

export function exportBackup(): AppThunk<Promise<void>> {
  return async (dispatch, _, { database, services }) => {
    if (!(await dispatch(flushWrites()))) {
      dispatch(showError('Your latest changes aren’t saved yet, so no backup was made.'));
      return;
    }
    try {
      const { date } = services.clock.getNow();
      const text = JSON.stringify(await createBackup(database, date));
      await services.backupFiles.shareFile(`verbal-reasoning-backup-${date}.json`, text);
    } catch {
      dispatch(showError('Couldn’t create the backup. Check that your phone has free space.'));
    }
  };
}

export interface ValidBackup {
  backup: Backup;
  counts: ProgressCounts;
}

export type PickedBackup = ValidBackup | { problem: BackupProblem | { cause: 'unreadable' } };

/** Lets the learner pick a file and validates it, without changing anything. Null if cancelled. */
export function pickBackup(): AppThunk<Promise<PickedBackup | null>> {
  return async (_dispatch, _getState, { services }) => {
    try {
      const file = await services.backupFiles.pickFile();
      if (!file) return null;
      if (file.byteCount > BACKUP_SIZE_LIMIT_BYTES) return { problem: { cause: 'too_large' } };
      const result = parseBackup(await file.readText());
      return 'backup' in result
        ? { ...result, counts: countBackupProgress(result.backup) }
        : result;
    } catch {
      return { problem: { cause: 'unreadable' } };
    }
  };
}
