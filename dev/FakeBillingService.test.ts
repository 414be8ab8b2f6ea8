import { type FakeBillingMode, FakeBillingService } from './FakeBillingService';

function createBilling(mode: FakeBillingMode = 'succeed'): FakeBillingService {
  const billing = new FakeBillingService();
  billing.setMode(mode);
  return billing;
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-10T12:00:00.000Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['monthly', false, '2027-04-10T12:00:00.000Z'],
  ['yearly', false, '2028-03-10T12:00:00.000Z'],
  ['yearly', true, '2027-03-13T12:00:00.000Z'],
  ['lifetime', false, null],
] as const)('buying %s with trial %s expires at %s', async (tier, trial, expiresAt) => {
  const billing = createBilling();

  await billing.purchase(tier, { trial });

  expect(await billing.getEntitlement()).toMatchObject({ tier, inTrial: trial, expiresAt });
});

test.each([
  ['refuse', 'refused'],
  ['cancel', 'cancelled'],
  ['pending', 'pending'],
] as const)('the mode %s returns %s and grants nothing', async (mode, expectedResult) => {
  const billing = createBilling(mode);

  expect(await billing.purchase('monthly', { trial: false })).toBe(expectedResult);
  expect(await billing.getEntitlement()).toMatchObject({ tier: 'none' });
});

test.each([
  ['slow', 3_000, 'fulfilled'],
  ['timeout', 30_000, 'rejected'],
] as const)('in the mode %s a call is settled after %i ms as %s', async (mode, delayMs, status) => {
  const onSettled = jest.fn();
  void Promise.allSettled([createBilling(mode).getProducts()]).then(onSettled);

  await jest.advanceTimersByTimeAsync(delayMs - 1);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onSettled).toHaveBeenCalledWith([expect.objectContaining({ status })]);
});

test('the mode unreachable rejects at once', async () => {
  await expect(createBilling('unreachable').getEntitlement()).rejects.toThrow('unreachable');
});

test('approving a pending purchase grants it and notifies listeners', async () => {
  const billing = createBilling('pending');
  const listener = jest.fn();
  billing.onEntitlementChanged(listener);
  await billing.purchase('lifetime', { trial: false });

  billing.approvePendingPurchase();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(await billing.getEntitlement()).toMatchObject({ tier: 'lifetime' });
});

test.each([
  ['yearly', 'none'],
  ['lifetime', 'lifetime'],
] as const)('expire turns %s into %s', async (tier, expectedTier) => {
  const billing = createBilling();
  billing.setTier(tier);

  billing.expire();

  expect(await billing.getEntitlement()).toMatchObject({
    tier: expectedTier,
    hasRenewingSubscription: false,
  });
});

test('buying lifetime leaves a subscription renewing', async () => {
  const billing = createBilling();
  billing.setTier('monthly');

  await billing.purchase('lifetime', { trial: false });

  expect(await billing.getEntitlement()).toMatchObject({ tier: 'lifetime', hasRenewingSubscription: true });
});

test('offers the trial only once', async () => {
  const billing = createBilling();

  await billing.purchase('yearly', { trial: true });

  expect((await billing.getProducts()).map(({ trialOffer }) => trialOffer)).toEqual([null, null, null]);
});
