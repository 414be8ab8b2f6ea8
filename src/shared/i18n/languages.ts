export const LANGUAGES = [
  'en',
  'es',
  'pt-BR',
  'fr',
  'de',
  'it',
  'tr',
  'ru',
  'ar',
  'ja',
  'ko',
  'zh-Hans',
] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  tr: 'Türkçe',
  ru: 'Русский',
  ar: 'العربية',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
};

const NON_LATIN_LANGUAGES: readonly Language[] = ['ru', 'ar', 'ja', 'ko', 'zh-Hans'];

export function isLatinScript(language: Language): boolean {
  return !NON_LATIN_LANGUAGES.includes(language);
}

export function isRtlLanguage(language: Language): boolean {
  return language === 'ar';
}

function getPrimarySubtag(languageTag: string): string {
  return languageTag.replace(/[-_].*/, '').toLowerCase();
}

function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => getPrimarySubtag(language) === getPrimarySubtag(languageTag));
}

/** The first supported language among the device's `languageTags`, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(findLanguage).find((language) => language !== undefined) ?? 'en';
}

/** The tag for number and date formats: the device's regional variant of `language`, if it has one. */
export function resolveFormatLocale(language: Language, languageTags: readonly string[]): string {
  const deviceTag = languageTags.find((languageTag) => findLanguage(languageTag) === language);
  return deviceTag?.replace(/-u-.*/, '') ?? language;
}
