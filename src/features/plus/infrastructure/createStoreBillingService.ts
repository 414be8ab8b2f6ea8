import { getAppStoreBillingModule, getPlayBillingModule } from '../../../../modules/store-billing';
import type { KeyValueStorage } from '../../../shared/storage/KeyValueStorage';
import type { BillingService } from '../application/BillingService';
import { createAppStoreBillingService } from './createAppStoreBillingService';
import { createPlayBillingService } from './createPlayBillingService';

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new Error('The store-billing native module is not part of this build'));
}

const unreachableBillingService: BillingService = {
  getProducts: rejectAsUnreachable,
  purchase: rejectAsUnreachable,
  restore: rejectAsUnreachable,
  getEntitlement: rejectAsUnreachable,
  openManage: rejectAsUnreachable,
  onEntitlementChanged: () => () => undefined,
};

export function createStoreBillingService(storage: KeyValueStorage): BillingService {
  const appStore = getAppStoreBillingModule();
  if (appStore !== null) return createAppStoreBillingService(appStore);

  const play = getPlayBillingModule();
  return play === null ? unreachableBillingService : createPlayBillingService(play, storage);
}
