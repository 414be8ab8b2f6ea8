import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import { deviceSystem } from './deviceSystem';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

function setDevice(locale: object, calendar: object) {
  (getLocales as jest.Mock).mockReturnValue([{ languageTag: 'en-US', measurementSystem: null, ...locale }]);
  (getCalendars as jest.Mock).mockReturnValue([{ firstWeekday: null, uses24hourClock: null, ...calendar }]);
}

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('maps the library firstWeekday %s to %s', (firstWeekday, expected) => {
  setDevice({}, { firstWeekday });

  expect(deviceSystem.getLocale().firstWeekday).toBe(expected);
});

test.each([
  ['us', true],
  ['uk', false],
  [null, false],
])('maps measurementSystem %s to usesOunces %s', (measurementSystem, expected) => {
  setDevice({ measurementSystem }, {});

  expect(deviceSystem.getLocale().usesOunces).toBe(expected);
});

test('disallows RTL as well, so that an Arabic device can show a left-to-right language', () => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');

  deviceSystem.setRtl(false);

  expect(allowRtl).toHaveBeenCalledWith(false);
});
