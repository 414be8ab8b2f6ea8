import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionService } from '../system/PermissionService';

/** Follows a permission, also when it changes in the system settings. `isGranted` is null until it is known. */
export function usePermission(service: PermissionService) {
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    const refreshPermission = () => void service.hasPermission().then(setIsGranted);
    refreshPermission();
    const subscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && refreshPermission(),
    );
    return () => subscription.remove();
  }, [service]);

  const requestPermission = useCallback(async () => {
    const isNowGranted = await service.requestPermission();
    setIsGranted(isNowGranted);
    return isNowGranted;
  }, [service]);

  return { isGranted, requestPermission };
}
