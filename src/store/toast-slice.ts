import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { progressReplaced } from './progress-replaced';

export type Toast =
  | { kind: 'info' | 'error' | 'no_voice'; message: string }
  | { kind: 'mistake_removed'; questionId: string }
  | { kind: 'bookmark_removed'; questionId: string; createdAt: number }
  | { kind: 'test_expired'; sessionId: string };

interface ToastState {
  toast: Toast | null;
  /** True from a failed write until every queued write has been stored. */
  hasUnsavedWrites: boolean;
}

const initialState: ToastState = { toast: null, hasUnsavedWrites: false };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (state, { payload }: PayloadAction<Toast>) => {
      state.toast = payload;
    },
    toastDismissed: (state) => {
      state.toast = null;
    },
    writesSettled: (state, { payload }: PayloadAction<{ isSaved: boolean }>) => {
      state.hasUnsavedWrites = !payload.isSaved;
    },
  },
  extraReducers: (builder) => builder.addCase(progressReplaced, () => initialState),
});

export const { toastShown, toastDismissed, writesSettled } = toastSlice.actions;

export function showError(message: string) {
  return toastShown({ kind: 'error', message });
}
