import { resolveFormatLocale, resolveLanguage } from './languages';

test.each([
  [['pt-PT'], 'pt-BR'],
  [['es-MX'], 'es'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-SG'], 'zh-Hans'],
  [['de-CH', 'fr-CH'], 'de'],
  [['nl-BE', 'fr-BE'], 'fr'],
  [['th-TH'], 'en'],
  [[], 'en'],
])('resolves %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});

test.each([
  ['en', ['de-DE', 'en-GB'], 'en-GB'],
  ['ja', ['en-US'], 'ja'],
  ['ar', ['ar-SA-u-ca-islamic'], 'ar-SA'],
] as const)('formats %s on a device with %j as %s', (language, languageTags, expected) => {
  expect(resolveFormatLocale(language, languageTags)).toBe(expected);
});
