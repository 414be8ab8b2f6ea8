import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceLocale } from './SystemService';

/** Dispatched after the first render and on every return to the foreground. */
export const activateApp = createAction('system/activateApp');

interface SystemState {
  deviceLocale: DeviceLocale;
  hasWriteFailed: boolean;
  openSheetCount: number;
}

const initialState: SystemState = {
  deviceLocale: { languageTags: [], firstWeekday: 1, uses24HourClock: true, usesOunces: false },
  hasWriteFailed: false,
  openSheetCount: 0,
};

export const systemSlice = createSlice({
  name: 'system',
  initialState,
  reducers: {
    setDeviceLocale(state, { payload }: PayloadAction<DeviceLocale>) {
      // Keeping the reference avoids rebuilding every formatter and screen on each foreground.
      if (JSON.stringify(payload) !== JSON.stringify(state.deviceLocale)) state.deviceLocale = payload;
    },
    setWriteFailed(state, { payload }: PayloadAction<boolean>) {
      state.hasWriteFailed = payload;
    },
    registerSheet(state) {
      state.openSheetCount += 1;
    },
    unregisterSheet(state) {
      state.openSheetCount -= 1;
    },
  },
  selectors: {
    selectDeviceLocale: (state) => state.deviceLocale,
    selectFirstWeekday: (state) => state.deviceLocale.firstWeekday,
    selectHasWriteFailed: (state) => state.hasWriteFailed,
    selectHasOpenSheet: (state) => state.openSheetCount > 0,
  },
});

export const { setDeviceLocale, setWriteFailed, registerSheet, unregisterSheet } = systemSlice.actions;
export const { selectDeviceLocale, selectFirstWeekday, selectHasWriteFailed, selectHasOpenSheet } =
  systemSlice.selectors;
