import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { tickClock } from '../shared/date/clockSlice';
import { useAppDispatch } from '../shared/hooks/storeHooks';
import { enterForeground } from './store/enterForeground';

/** Reports the launch and each foreground to the store, and ticks its clock on the minute, so also at midnight. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(enterForeground());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') dispatch(enterForeground());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick() {
      timer = setTimeout(
        () => {
          dispatch(tickClock());
          scheduleTick();
        },
        millisecondsInMinute - (Date.now() % millisecondsInMinute),
      );
    }
    scheduleTick();
    return () => clearTimeout(timer);
  }, [dispatch]);
}
