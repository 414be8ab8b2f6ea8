import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Settings } from '../features/preferences/domain/settings';
import type { Localization } from '../shared/i18n/createLocalization';
import { LocalizationProvider } from '../shared/i18n/LocalizationProvider';
import { ThemeProvider } from '../shared/theme/ThemeProvider';
import { COLORS } from '../shared/theme/tokens';

interface AppearanceProviderProps {
  localization: Localization;
  theme: Settings['theme'];
  children: ReactNode;
}

export function AppearanceProvider({ localization, theme, children }: AppearanceProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;

  // The root view shows behind screen transitions and the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [colorScheme]);

  return (
    <LocalizationProvider value={localization}>
      <ThemeProvider colorScheme={colorScheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </LocalizationProvider>
  );
}
