import type { ResourceLanguage } from 'i18next';
import type { Language } from './languages';

type LocaleModule = { default: ResourceLanguage };

// require defers evaluation: a launch builds only English and the active language.
const LOCALE_LOADERS: Record<Language, () => LocaleModule> = {
  en: () => require('./locales/en') as LocaleModule,
  es: () => require('./locales/es') as LocaleModule,
  'pt-BR': () => require('./locales/pt-BR') as LocaleModule,
  fr: () => require('./locales/fr') as LocaleModule,
  de: () => require('./locales/de') as LocaleModule,
  it: () => require('./locales/it') as LocaleModule,
  tr: () => require('./locales/tr') as LocaleModule,
  ru: () => require('./locales/ru') as LocaleModule,
  ar: () => require('./locales/ar') as LocaleModule,
  ja: () => require('./locales/ja') as LocaleModule,
  ko: () => require('./locales/ko') as LocaleModule,
  'zh-Hans': () => require('./locales/zh-Hans') as LocaleModule,
};

export function loadResources(language: Language): ResourceLanguage {
  return LOCALE_LOADERS[language]().default;
}
