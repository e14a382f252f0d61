import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { progressReplaced } from './progress-replaced';
import type { SessionContent } from '../db/content';
import { isCountdownRunning, type Session } from '../domain/session';
import { isTestMode } from '../domain/session-modes';

/** The sessions opened since launch. They are ahead of the database while writes are queued. */
interface SessionsState extends SessionContent {
  byId: Record<string, Session>;
}

const initialState: SessionsState = { byId: {}, questions: {}, passages: {} };

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState,
  reducers: {
    sessionLoaded: (state, { payload }: PayloadAction<SessionContent & { session: Session }>) => {
      state.byId[payload.session.id] ??= payload.session;
      Object.assign(state.questions, payload.questions);
      Object.assign(state.passages, payload.passages);
    },
    sessionChanged: (state, { payload }: PayloadAction<Session>) => {
      state.byId[payload.id] = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(progressReplaced, () => initialState),
  selectors: {
    selectRunningTest: ({ byId }) =>
      Object.values(byId).find(({ mode, status }) => isTestMode(mode) && status === 'in_progress'),
    selectHasRunningCountdown: ({ byId }) => Object.values(byId).some(isCountdownRunning),
  },
});

export const { sessionLoaded, sessionChanged } = sessionsSlice.actions;
export const { selectRunningTest, selectHasRunningCountdown } = sessionsSlice.selectors;
