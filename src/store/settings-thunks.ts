import { notificationPermissionChecked } from './device-slice';
import { settingsChanged } from './settings-slice';
import type { AppThunk } from './store';
import { showError } from './toast-slice';
import { enqueueWrite } from './writes';
import { saveSettings } from '../db/settings';
import { listReminders, type Settings } from '../domain/settings';

/**
 * Makes the scheduled reminders match the settings and the permission. Calls run in order. After a
 * return to the foreground, pass `onlyIfPermissionChanged`: Android can deliver a reminder late, and
 * scheduling it again in that interval would move it to the next day.
 */
export function syncReminders({ onlyIfPermissionChanged = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { reminders }, reminderQueue }) => {
    const isSynced = await reminderQueue.add(async () => {
      const hasPermission = await reminders.hasPermission();
      const { device, settings } = getState();
      if (onlyIfPermissionChanged && hasPermission === device.hasNotificationPermission) return;
      await reminders.replaceReminders(hasPermission ? listReminders(settings) : []);
      dispatch(notificationPermissionChecked(hasPermission));
    });
    if (!isSynced) dispatch(showError('Couldn’t update your reminders.'));
  };
}

export function changeSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch) => {
    dispatch(settingsChanged(changes));
    dispatch(enqueueWrite((database) => saveSettings(database, changes), { invalidates: false }));
    if ('remindersOn' in changes || 'amTime' in changes || 'pmTime' in changes) {
      void dispatch(syncReminders());
    }
  };
}

export function turnOnReminders(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    try {
      await services.reminders.requestPermission();
    } catch {
      dispatch(showError('Couldn’t ask for permission to send reminders.'));
    }
    dispatch(changeSettings({ remindersOn: true }));
  };
}
