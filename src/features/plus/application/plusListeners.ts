import type { StartListening } from '../../../app/store/storeTypes';
import { activateApp } from '../../../shared/system/systemSlice';
import { refreshEntitlement } from './plusThunks';

export function addPlusListeners(startListening: StartListening): void {
  let isSubscribed = false;

  startListening({
    actionCreator: activateApp,
    effect: async (_action, listenerApi) => {
      const startRefresh = () => void listenerApi.dispatch(refreshEntitlement());
      startRefresh();
      if (isSubscribed) return;

      isSubscribed = true;
      const unsubscribe = listenerApi.extra.billing.onEntitlementChanged(startRefresh);
      // The pause ends only when the listeners are cleared, so a discarded store leaves no subscription behind.
      await listenerApi.pause(new Promise(() => undefined)).finally(unsubscribe);
    },
  });
}
