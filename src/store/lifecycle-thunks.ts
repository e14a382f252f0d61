import { bookmarksLoaded } from './bookmarks-slice';
import { hourChanged } from './day-slice';
import { foregroundChanged } from './device-slice';
import { sectionsLoaded } from './sections-slice';
import { loadSession, sendSessionEvent } from './session-thunks';
import { settingsChanged } from './settings-slice';
import { syncReminders } from './settings-thunks';
import { stopSpeech } from './speech-thunks';
import type { AppThunk } from './store';
import { flushWrites } from './writes';
import { listSections } from '../db/content';
import { getBookmarkTimes } from '../db/review';
import { listUnfinishedSessions } from '../db/sessions';
import { getSettings } from '../db/settings';
import { isCheckDue } from '../domain/countdown';
import { isCountdownRunning } from '../domain/session';
import { isTestMode } from '../domain/session-modes';

/** Follows the wall clock: updates the local date and hour, and advances running countdowns. */
export function checkClock(): AppThunk {
  return (dispatch, getState, { services }) => {
    const now = services.clock.getNow();
    const { day, sessions } = getState();
    if (day.date !== now.date || day.hour !== now.hour) dispatch(hourChanged(now));
    for (const session of Object.values(sessions.byId).filter(isCountdownRunning)) {
      if (!isCheckDue(session.countdown, now.epochMs)) continue;
      dispatch(sendSessionEvent(session.id, { type: 'clockChecked' }));
    }
  };
}

/** Loads the progress that lives in memory: the bookmarks, and a test whose clock is running. */
export function loadProgress(): AppThunk<Promise<void>> {
  return async (dispatch, _, { database }) => {
    dispatch(bookmarksLoaded(await getBookmarkTimes(database)));
    for (const { id, mode } of await listUnfinishedSessions(database)) {
      if (isTestMode(mode)) await dispatch(loadSession(id));
    }
  };
}

export function initialiseStore(): AppThunk<Promise<void>> {
  return async (dispatch, _, { database }) => {
    dispatch(checkClock());
    dispatch(settingsChanged(await getSettings(database)));
    dispatch(sectionsLoaded(await listSections(database)));
    await dispatch(loadProgress());
    void dispatch(syncReminders());
  };
}

export function setForeground(isForeground: boolean): AppThunk {
  return (dispatch) => {
    dispatch(checkClock());
    dispatch(foregroundChanged(isForeground));
    if (isForeground) {
      void dispatch(syncReminders({ onlyIfPermissionChanged: true }));
    } else {
      dispatch(stopSpeech());
      void dispatch(flushWrites());
    }
  };
}
