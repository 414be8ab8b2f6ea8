import { createFakeServices } from '../../../../dev/createFakeServices';
import { flushAsyncWork, launchStore } from '../../../../tests/support/launchStore';
import { enterForeground } from '../../../app/store/enterForeground';
import { selectPlusStatus } from './plusSelectors';
import { selectEntitlement } from './plusSlice';
import { purchasePlus, restorePurchases } from './plusThunks';

const STORE_TIMEOUT_MS = 30_000;

describe('purchasePlus', () => {
  test.each([
    ['succeed', 'purchased', 'monthly'],
    ['slow', 'purchased', 'monthly'],
    ['timeout', 'unreachable', 'none'],
    ['unreachable', 'unreachable', 'none'],
    ['refuse', 'refused', 'none'],
    ['cancel', 'cancelled', 'none'],
    ['pending', 'pending', 'none'],
  ] as const)(
    'in mode %s resolves with %s and leaves the status %s',
    async (mode, expectedOutcome, expectedStatus) => {
      const { store, services } = await launchStore();
      services.billing.setMode(mode);

      const outcome = store.dispatch(purchasePlus('monthly', { trial: false }));
      await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

      expect(await outcome).toBe(expectedOutcome);
      expect(selectPlusStatus(store.getState())).toBe(expectedStatus);
    },
  );

  test('resolves with unconfirmed when the entitlement request fails after the payment', async () => {
    const { store, services } = await launchStore();
    jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('Connection lost'));

    expect(await store.dispatch(purchasePlus('lifetime', { trial: false }))).toBe('unconfirmed');
  });
});

describe('restorePurchases', () => {
  test.each([
    ['succeed', 'lifetime', 'restored'],
    ['succeed', 'none', 'nothingToRestore'],
    ['cancel', 'none', 'cancelled'],
    ['unreachable', 'lifetime', 'unreachable'],
  ] as const)('in mode %s with the tier %s resolves with %s', async (mode, tier, expectedOutcome) => {
    const { store, services } = await launchStore();
    services.billing.setTier(tier);
    services.billing.setMode(mode);

    expect(await store.dispatch(restorePurchases())).toBe(expectedOutcome);
  });
});

describe('refreshing the entitlement', () => {
  test('launches before a slow store responds, then applies the response', async () => {
    const services = createFakeServices();
    services.billing.setTier('yearly');
    services.billing.setMode('slow');
    const { store } = await launchStore({ services });
    expect(selectPlusStatus(store.getState())).toBe('none');

    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(selectPlusStatus(store.getState())).toBe('yearly');
  });

  test('ends Plus on foreground without a grace period when the store reports none', async () => {
    const { store, services } = await launchStore({ scenario: { hasPlus: true } });
    services.billing.setTier('none');

    store.dispatch(enterForeground());
    await flushAsyncWork();

    expect(selectPlusStatus(store.getState())).toBe('none');
  });

  test('ignores a late response to a request from before a purchase', async () => {
    const services = createFakeServices();
    services.billing.setMode('slow');
    const { store } = await launchStore({ services });
    services.billing.setMode('succeed');
    await store.dispatch(purchasePlus('yearly', { trial: true }));

    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(selectPlusStatus(store.getState())).toBe('trial');
  });

  test.each([
    ['2028-01-16T15:00:00Z', 'yearly'],
    ['2028-01-16T16:00:00Z', 'none'],
  ])('at %s with the store unreachable, the cached status is %s', async (time, expectedStatus) => {
    const { services } = await launchStore({ scenario: { hasPlus: true } });
    services.billing.setMode('unreachable');
    jest.setSystemTime(new Date(time));

    const { store } = await launchStore({ services });

    expect(selectPlusStatus(store.getState())).toBe(expectedStatus);
    expect(store.getState().message.current).toBeNull();
  });

  test('changes only lastVerifiedAt for an unchanged response', async () => {
    const { store } = await launchStore({ scenario: { hasPlus: true } });
    const previousEntitlement = selectEntitlement(store.getState());
    const lastVerifiedAt = '2027-01-14T08:00:00.000Z';
    jest.setSystemTime(new Date(lastVerifiedAt));

    store.dispatch(enterForeground());
    await flushAsyncWork();

    expect(selectEntitlement(store.getState())).toEqual({ ...previousEntitlement, lastVerifiedAt });
  });

  test('makes one request per store event, after several foregrounds', async () => {
    const { store, services } = await launchStore();
    store.dispatch(enterForeground());
    store.dispatch(enterForeground());
    const getEntitlement = jest.spyOn(services.billing, 'getEntitlement');

    services.billing.expire();

    expect(getEntitlement).toHaveBeenCalledTimes(1);
  });

  test('unsubscribes from store events when the Redux store is discarded', async () => {
    const { context, services } = await launchStore();
    await context.persistence.stop();
    await flushAsyncWork();
    const getEntitlement = jest.spyOn(services.billing, 'getEntitlement');

    services.billing.expire();

    expect(getEntitlement).not.toHaveBeenCalled();
  });
});
