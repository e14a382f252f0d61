import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { api } from './api';
import { bookmarksSlice } from './bookmarks-slice';
import { daySlice } from './day-slice';
import type { Dependencies } from './dependencies';
import { deviceSlice } from './device-slice';
import { sectionsSlice } from './sections-slice';
import { sessionsSlice } from './sessions-slice';
import { settingsSlice } from './settings-slice';
import { toastSlice } from './toast-slice';

const reducer = combineReducers({
  api: api.reducer,
  bookmarks: bookmarksSlice.reducer,
  day: daySlice.reducer,
  device: deviceSlice.reducer,
  sections: sectionsSlice.reducer,
  sessions: sessionsSlice.reducer,
  settings: settingsSlice.reducer,
  toast: toastSlice.reducer,
});

export type RootState = ReturnType<typeof reducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;

export function createStore(dependencies: Dependencies) {
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks walk every loaded question on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default waits for an animation frame before it shows the result of a query.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
