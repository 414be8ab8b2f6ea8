import { FakeSystem } from '../../../../dev/FakeSystem';
import { createLocalization } from '../../../shared/i18n/createLocalization';
import { LANGUAGES } from '../../../shared/i18n/languages';
import { getPortionRange, parsePortion, parsePortionGrams } from './portionGrams';

describe.each(LANGUAGES)('in %s', (locale) => {
  test.each(['330,5', '330.5'])('reads %s as 330.5', (text) => {
    expect(parsePortionGrams(text, locale)).toBe(330.5);
  });

  test.each([330, 1000, 1250.5])('reads %d g as the app itself formats it', (grams) => {
    const deviceLocale = { ...new FakeSystem().locale, languageTags: [locale === 'ar' ? 'ar-EG' : locale] };
    const { formatGrams, formatLocale } = createLocalization(locale, deviceLocale);

    expect(parsePortionGrams(formatGrams(grams), formatLocale)).toBe(grams);
  });
});

test.each([
  '330',
  ' 330 ',
  '330g',
  '330 G',
  '330\u00a0g',
  '330 grams',
  '330 gr.',
  '330 г',
  '٣٣٠',
  '۳۳۰',
  '\u200f٣٣٠ غ',
  '３３０',
  '３３０ｇ',
  '330グラム',
  '330克',
  '330그램',
  '330.',
  '0330',
])('reads %j as 330', (text) => {
  expect(parsePortionGrams(text, 'en')).toBe(330);
});

test.each([
  ['1.000', 'de', 1000],
  ['1,000', 'en', 1000],
  ['1 000', 'fr', 1000],
  ['1’250', 'de-CH', 1250],
  ['١٬٠٠٠', 'ar-EG', 1000],
  ['٣٣٠٫٥', 'ar-EG', 330.5],
  ['1.250,5', 'en', 1250.5],
  ['1', 'en', 1],
  ['3000', 'en', 3000],
])('reads %j in %s as %s', (text, locale, expected) => {
  expect(parsePortionGrams(text, locale)).toBe(expected);
});

test.each([
  ['1.000', 'en'],
  ['1,000', 'de'],
])('returns null for the ambiguous %j in %s', (text, locale) => {
  expect(parsePortionGrams(text, locale)).toBeNull();
});

test.each([
  '',
  ' ',
  '0',
  '0.9',
  '3001',
  '1e3',
  '1,2,3',
  '-5',
  '20 oz',
  '2 kg',
  '330 ml',
  '3 30',
  '½',
  '0x10',
  'g',
])('returns null for %j', (text) => {
  expect(parsePortionGrams(text, 'en')).toBeNull();
});

test.each([
  ['12', 'flOz', 354.9],
  ['12 fl oz', 'flOz', 354.9],
  ['1.5 oz', 'oz', 42.5],
  ['200', 'oz', null],
  ['40 g', 'oz', null],
] as const)('converts %j in %s to %s grams', (text, unit, expected) => {
  expect(parsePortion(text, unit, 'en-US')).toBe(expected);
});

test.each(['g', 'oz', 'flOz'] as const)('accepts both ends of the stated range in %s', (unit) => {
  const { min, max } = getPortionRange(unit);

  expect([min, max].map((value) => parsePortion(String(value), unit, 'en'))).not.toContain(null);
});
