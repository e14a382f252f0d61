import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DeviceState {
  isForeground: boolean;
  hasNotificationPermission: boolean;
  /** The ID of the read-aloud button whose text is being spoken. */
  speechSourceId: string | null;
}

const initialState: DeviceState = {
  isForeground: true,
  hasNotificationPermission: true,
  speechSourceId: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    foregroundChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isForeground = payload;
    },
    notificationPermissionChecked: (state, { payload }: PayloadAction<boolean>) => {
      state.hasNotificationPermission = payload;
    },
    speechSourceChanged: (state, { payload }: PayloadAction<string | null>) => {
      state.speechSourceId = payload;
    },
  },
});

export const { foregroundChanged, notificationPermissionChecked, speechSourceChanged } =
  deviceSlice.actions;
