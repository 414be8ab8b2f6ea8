import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager, Linking } from 'react-native';
import type { Weekday } from '../../date/localDate';
import type { DeviceLocale, SystemService } from '../SystemService';

const MONDAY = 1;

function getLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    // expo-localization counts from Sunday = 1.
    firstWeekday: firstWeekday === null ? MONDAY : ((firstWeekday - 1) as Weekday),
    uses24HourClock: uses24hourClock ?? true,
    usesOunces: locales[0].measurementSystem === 'us',
  };
}

export const deviceSystem: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  createId: randomUUID,
  getLocale,
  openSettings: () => Linking.openSettings(),
  isRtl: () => I18nManager.isRTL,
  setRtl(isRtl) {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
  reloadApp: () => reloadAppAsync(),
};
