import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';

import type { BillingService } from '../application/BillingService';
import { createStoreBillingService } from './createStoreBillingService';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function installNativeModules(modulesByName: Record<string, object>): void {
  jest.mocked(requireOptionalNativeModule).mockImplementation((name) => modulesByName[name] ?? null);
}

test.each([
  ['AppStoreBilling', 'sync'],
  ['PlayBilling', 'queryPurchases'],
])('restores through %s.%s when that module is linked', async (moduleName, methodName) => {
  const nativeMethod = jest.fn().mockResolvedValue([]);
  installNativeModules({ [moduleName]: { [methodName]: nativeMethod } });

  await createStoreBillingService(AsyncStorage).restore();

  expect(nativeMethod).toHaveBeenCalled();
});

test.each<[string, (billing: BillingService) => Promise<unknown>]>([
  ['getProducts', (billing) => billing.getProducts()],
  ['purchase', (billing) => billing.purchase('yearly', { trial: true })],
  ['restore', (billing) => billing.restore()],
  ['getEntitlement', (billing) => billing.getEntitlement()],
  ['openManage', (billing) => billing.openManage()],
])('%s rejects when no module is linked', async (_methodName, callMethod) => {
  installNativeModules({});

  await expect(callMethod(createStoreBillingService(AsyncStorage))).rejects.toThrow('not part of this build');
});

test('onEntitlementChanged returns an unsubscribe function when no module is linked', () => {
  installNativeModules({});

  expect(createStoreBillingService(AsyncStorage).onEntitlementChanged(jest.fn())).not.toThrow();
});
