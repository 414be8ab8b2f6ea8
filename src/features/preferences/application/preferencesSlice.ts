import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';

export const preferencesFormat = { schema: settingsSchema };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectSettings: (state) => state,
    selectAreNumbersHidden: (state) => state.areNumbersHidden,
  },
});

export const { updateSettings } = preferencesSlice.actions;
export const { selectSettings, selectAreNumbersHidden } = preferencesSlice.selectors;
