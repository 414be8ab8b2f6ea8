import { createLocalization } from './createLocalization';
import { resolveLanguage } from './languages';

function buildLocalization(languageTag: string, uses24HourClock = true) {
  const deviceLocale = {
    languageTags: [languageTag],
    firstWeekday: 1 as const,
    uses24HourClock,
    usesOunces: false,
  };
  return createLocalization(resolveLanguage([languageTag]), deviceLocale);
}

test.each([
  ['en-US', 1, '1 glass'],
  ['en-US', 2, '2 glasses'],
  ['ru-RU', 21, '21 стакан'],
  ['ru-RU', 3, '3 стакана'],
  ['ru-RU', 11, '11 стаканов'],
])('picks the plural form in %s for %s without a native Intl.PluralRules', (languageTag, count, expected) => {
  expect(buildLocalization(languageTag).i18n.t('portions:glass.count', { count })).toBe(expected);
});

test.each([
  ['en-US', /^1,250\.5\sg$/],
  ['de-DE', /^1\.250,5\sg$/],
  ['ar-EG', /^١٬٢٥٠٫٥/],
])('interpolates numbers in the format of %s', (languageTag, expected) => {
  expect(buildLocalization(languageTag).formatGrams(1250.5)).toMatch(expected);
});

test.each([
  [true, /^15:20$/],
  [false, /^3:20\sPM$/],
])('follows uses24HourClock = %s', (uses24HourClock, expected) => {
  expect(buildLocalization('en-US', uses24HourClock).formatTime('15:20')).toMatch(expected);
});

test('capitalizes a date that stands as a title', () => {
  expect(buildLocalization('fr-FR').formatDate('2027-01-13', 'weekdayMonthDay')).toBe('Mercredi 13 janvier');
});

test('shows Gregorian dates on a device with another calendar', () => {
  expect(buildLocalization('en-TH-u-ca-buddhist').formatDate('2027-01-13', 'monthYear')).toBe('January 2027');
});

test("shows a stored date and time unchanged in the device's new time zone", () => {
  setTimeZone('Pacific/Kiritimati');
  const { formatDate, formatTime } = buildLocalization('en-GB');

  expect([formatDate('2027-01-10', 'monthDay'), formatTime('10:30')]).toEqual(['10 January', '10:30']);
});

test('loads only English and the active language', () => {
  expect(Object.keys(buildLocalization('ja-JP').i18n.store.data)).toEqual(['en', 'ja']);
});
