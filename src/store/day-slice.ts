import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Instant } from '../domain/calendar';

type LocalHour = Pick<Instant, 'date' | 'hour'>;

/** The local date and hour. Screens read it here, so that they follow midnight without a tap. */
export const daySlice = createSlice({
  name: 'day',
  initialState: { date: '1970-01-01', hour: 0 } satisfies LocalHour,
  reducers: {
    hourChanged: (_, { payload: { date, hour } }: PayloadAction<LocalHour>) => ({ date, hour }),
  },
});

export const { hourChanged } = daySlice.actions;
