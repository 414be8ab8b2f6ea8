import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../../app/store/storeTypes';
import { createLocalization } from '../../../shared/i18n/createLocalization';
import { resolveLanguage, type Language } from '../../../shared/i18n/languages';
import { selectDeviceLocale } from '../../../shared/system/systemSlice';
import { selectSettings } from './preferencesSlice';

export function selectLanguage(state: RootState): Language {
  return selectSettings(state).language ?? resolveLanguage(selectDeviceLocale(state).languageTags);
}

export const selectLocalization = createSelector([selectLanguage, selectDeviceLocale], createLocalization);
