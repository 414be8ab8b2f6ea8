import { selectLocalization } from '../features/preferences/application/languageSelectors';
import { selectSettings } from '../features/preferences/application/preferencesSlice';
import { useAppSelector } from '../shared/hooks/storeHooks';
import { AppearanceProvider } from './AppearanceProvider';
import { MessageHost } from './MessageHost';
import { AppNavigation } from './navigation/AppNavigation';
import { useAppLifecycle } from './useAppLifecycle';

/** The app once its store exists. */
export function LoadedApp() {
  const localization = useAppSelector(selectLocalization);
  const theme = useAppSelector((state) => selectSettings(state).theme);
  useAppLifecycle();
  return (
    <AppearanceProvider localization={localization} theme={theme}>
      <AppNavigation />
      <MessageHost />
    </AppearanceProvider>
  );
}
