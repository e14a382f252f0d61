import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SectionSummary } from '../db/content';

export const sectionsSlice = createSlice({
  name: 'sections',
  initialState: [] as SectionSummary[],
  reducers: {
    sectionsLoaded: (_, { payload }: PayloadAction<SectionSummary[]>) => payload,
  },
});

export const { sectionsLoaded } = sectionsSlice.actions;
