import { createContext, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Localization } from './createLocalization';

const LocalizationContext = createContext<Localization | null>(null);

export function LocalizationProvider({ value, children }: { value: Localization; children: ReactNode }) {
  return (
    <LocalizationContext value={value}>
      <I18nextProvider i18n={value.i18n}>{children}</I18nextProvider>
    </LocalizationContext>
  );
}

/** The active language and its number, date and time formats. */
export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext, 'LocalizationProvider');
}
