import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { progressReplaced } from './progress-replaced';

/** The creation time of each bookmark, by question ID. */
type BookmarkTimes = Record<string, number>;

export const bookmarksSlice = createSlice({
  name: 'bookmarks',
  initialState: {} as BookmarkTimes,
  reducers: {
    bookmarksLoaded: (_, { payload }: PayloadAction<BookmarkTimes>) => payload,
    bookmarkChanged: (
      times,
      { payload }: PayloadAction<{ questionId: string; createdAt: number | null }>,
    ) => {
      if (payload.createdAt === null) delete times[payload.questionId];
      else times[payload.questionId] = payload.createdAt;
    },
  },
  extraReducers: (builder) => builder.addCase(progressReplaced, () => ({})),
});

export const { bookmarksLoaded, bookmarkChanged } = bookmarksSlice.actions;
