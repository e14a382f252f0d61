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

function findRunningTest({ byId }: SessionsState): Session | undefined {
  return Object.values(byId).find(
    ({ mode, status }) => isTestMode(mode) && status === 'in_progress',
  );
}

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
    selectRunningTest: findRunningTest,
    /** Whether the question is in the running test, so that no other screen may reveal its key. */
    selectIsWithheld: (state, id: string) =>
      findRunningTest(state)?.items.some(({ questionId }) => questionId === id) ?? false,
    selectHasRunningCountdown: ({ byId }) => Object.values(byId).some(isCountdownRunning),
  },
});

export const { sessionLoaded, sessionChanged } = sessionsSlice.actions;
export const { selectRunningTest, selectIsWithheld, selectHasRunningCountdown } =
  sessionsSlice.selectors;
