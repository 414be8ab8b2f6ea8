import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppDispatch } from '../../shared/hooks/storeHooks';
import { useIsRtl } from '../../shared/hooks/useIsRtl';
import { useServices } from '../../shared/hooks/useServices';
import { dismissMessage } from '../../shared/messages/messageSlice';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { RootNavigator } from './RootNavigator';
import type { StackRoutes } from './routes';

export function AppNavigation() {
  const { reminderScheduler } = useServices();
  const { colorScheme, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const dispatch = useAppDispatch();
  const routeCountRef = useRef(1);
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(
    () =>
      reminderScheduler.onReminderOpened(() => {
        const hasTabs = navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes('Tabs');
        if (hasTabs) navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }),
    [navigationRef, reminderScheduler],
  );

  // A message about the last action would mislead on a newly opened screen. Going back keeps it.
  function dismissMessageOnPush(state: NavigationState | undefined) {
    const routeCount = state?.routes.length ?? 0;
    if (routeCount > routeCountRef.current) dispatch(dismissMessage());
    routeCountRef.current = routeCount;
  }

  return (
    <NavigationContainer
      onStateChange={dismissMessageOnPush}
      ref={navigationRef}
      direction={useIsRtl() ? 'rtl' : 'ltr'}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
