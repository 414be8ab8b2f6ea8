import 'intl-pluralrules';
import { createInstance, type FormatterModule } from 'i18next';
import type { DeviceLocale } from '../system/SystemService';
import { createFormatters } from './createFormatters';
import { resolveFormatLocale, type Language } from './languages';
import { loadResources } from './loadResources';

/** Translations and formats for one language on one device. */
export function createLocalization(language: Language, deviceLocale: DeviceLocale) {
  const formatLocale = resolveFormatLocale(language, deviceLocale.languageTags);
  const formatters = createFormatters(formatLocale, deviceLocale.uses24HourClock);

  // Every interpolated number gets the locale's digits and separators, without a format in each string.
  const numberFormatter: FormatterModule = {
    type: 'formatter',
    init: () => undefined,
    add: () => undefined,
    addCached: () => undefined,
    format: (value: string | number) => (typeof value === 'number' ? formatters.formatNumber(value) : value),
  };

  const i18n = createInstance().use(numberFormatter);
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    load: 'currentOnly',
    defaultNS: 'common',
    resources: { en: loadResources('en'), [language]: loadResources(language) },
    initAsync: false,
    interpolation: { escapeValue: false, alwaysFormat: true },
  });

  return {
    i18n,
    language,
    formatLocale,
    ...formatters,
    /** Joins the short facts of a row. The separator is translated because a middle dot looks like an Arabic zero. */
    joinDetails: (details: readonly (string | null | undefined)[]) =>
      details.filter(Boolean).join(i18n.t('common:separator')),
    formatGrams: (grams: number) => i18n.t('common:grams', { value: grams }),
  };
}

export type Localization = ReturnType<typeof createLocalization>;
