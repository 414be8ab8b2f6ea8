import '../global.css';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { RelaunchContext } from '../shared/hooks/useRelaunch';
import { ServicesContext } from '../shared/hooks/useServices';
import { FONT_ASSETS } from '../shared/theme/fonts';
import { CrashScreen, LaunchErrorScreen, LaunchingScreen } from './LaunchScreens';
import { LoadedApp } from './LoadedApp';
import type { Services } from './Services';
import type { AppStore } from './store/createAppStore';
import { loadInitialState } from './store/loadInitialState';

type LaunchState = { status: 'loading' } | { status: 'failed' } | { status: 'ready'; store: AppStore };

function Launcher({ services, onRetry }: { services: Services; onRetry: () => void }) {
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = launch.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    loadInitialState(services).then(
      ({ store }) => setLaunch({ status: 'ready', store }),
      () => setLaunch({ status: 'failed' }),
    );
  }, [services]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return <LaunchingScreen />;
  if (launch.status === 'failed') return <LaunchErrorScreen onRetry={onRetry} />;
  return (
    <StoreProvider store={launch.store}>
      <LoadedApp />
    </StoreProvider>
  );
}

export function App({ services }: { services: Services }) {
  const [launchCount, setLaunchCount] = useState(0);
  const relaunch = useCallback(() => setLaunchCount((count) => count + 1), []);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ErrorBoundary FallbackComponent={CrashScreen} onError={() => hideSplashScreen()}>
              <RelaunchContext value={relaunch}>
                <Launcher key={launchCount} services={services} onRetry={relaunch} />
              </RelaunchContext>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
