import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsRtl } from '../../shared/hooks/useIsRtl';
import { useServices } from '../../shared/hooks/useServices';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { RootNavigator } from './RootNavigator';
import type { StackRoutes } from './routes';

export function AppNavigation() {
  const { reminderScheduler } = useServices();
  const { colorScheme, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(
    () =>
      reminderScheduler.onReminderOpened(() => {
        const hasTabs = navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes('Tabs');
        if (hasTabs) navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }),
    [navigationRef, reminderScheduler],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={useIsRtl() ? 'rtl' : 'ltr'}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
