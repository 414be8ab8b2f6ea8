import type {
  AppStoreBillingModule,
  AppStoreProduct,
  AppStoreTransaction,
} from '../../../../modules/store-billing/appStore';
import { createAppStoreBillingService } from './createAppStoreBillingService';

const NOW = '2027-03-10T12:00:00.000Z';
const PAST = '2027-03-01T12:00:00.000Z';
const FUTURE = '2027-03-17T12:00:00.000Z';

const FREE_TRIAL = { isFreeTrial: true, isEligible: true, period: 'P3D' };
const STANDARD_PRODUCTS: AppStoreProduct[] = [
  { id: 'smidgen.plus.lifetime', displayPrice: '59,99 €' },
  { id: 'smidgen.plus.yearly', displayPrice: '29,99 €' },
  { id: 'smidgen.plus.monthly', displayPrice: '4,99 €' },
];
const TRIAL_PRODUCT: AppStoreProduct = {
  id: 'smidgen.plus.yearly.trial',
  displayPrice: '29,99 €',
  introductoryOffer: FREE_TRIAL,
};

const MONTHLY: AppStoreTransaction = {
  productId: 'smidgen.plus.monthly',
  isVerified: true,
  isUpgraded: false,
  isFreeTrial: false,
  expirationDate: Date.parse(FUTURE),
  willAutoRenew: true,
};
const TRIAL: AppStoreTransaction = { ...MONTHLY, productId: 'smidgen.plus.yearly.trial', isFreeTrial: true };
const LIFETIME: AppStoreTransaction = {
  productId: 'smidgen.plus.lifetime',
  isVerified: true,
  isUpgraded: false,
  isFreeTrial: false,
};
const IN_GRACE_PERIOD = { expirationDate: Date.parse(PAST), gracePeriodExpirationDate: Date.parse(FUTURE) };

function setUpAppStore(transactions: AppStoreTransaction[] = []) {
  const appStore: jest.Mocked<AppStoreBillingModule> = {
    getProducts: jest.fn().mockResolvedValue([...STANDARD_PRODUCTS, TRIAL_PRODUCT]),
    purchase: jest.fn().mockResolvedValue('verified'),
    getCurrentEntitlements: jest.fn().mockResolvedValue(transactions),
    finishVerifiedTransactions: jest.fn().mockResolvedValue(undefined),
    sync: jest.fn(),
    showManageSubscriptions: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  return { appStore, billing: createAppStoreBillingService(appStore) };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse(NOW) }));
afterEach(() => jest.useRealTimers());

describe('getProducts', () => {
  test('returns the three plans in order with the store prices and the trial', async () => {
    expect(await setUpAppStore().billing.getProducts()).toEqual([
      { id: 'monthly', priceText: '4,99 €', trialOffer: null },
      { id: 'yearly', priceText: '29,99 €', trialOffer: { dayCount: 3 } },
      { id: 'lifetime', priceText: '59,99 €', trialOffer: null },
    ]);
  });

  test.each<[string, Partial<AppStoreProduct>]>([
    ['the account is not eligible', { introductoryOffer: { ...FREE_TRIAL, isEligible: false } }],
    ['the offer is paid', { introductoryOffer: { ...FREE_TRIAL, isFreeTrial: false } }],
    ['the offer has no fixed day count', { introductoryOffer: { ...FREE_TRIAL, period: 'P1M' } }],
    ['the product has no offer', { introductoryOffer: undefined }],
    ['the trial renews at another price', { displayPrice: '39,99 €' }],
  ])('offers no trial when %s', async (_condition, override) => {
    const { appStore, billing } = setUpAppStore();
    appStore.getProducts.mockResolvedValue([...STANDARD_PRODUCTS, { ...TRIAL_PRODUCT, ...override }]);

    expect(await billing.getProducts()).toContainEqual({
      id: 'yearly',
      priceText: '29,99 €',
      trialOffer: null,
    });
  });

  test('omits a product that the store does not return', async () => {
    const { appStore, billing } = setUpAppStore();
    appStore.getProducts.mockResolvedValue(STANDARD_PRODUCTS.slice(1));

    expect((await billing.getProducts()).map(({ id }) => id)).toEqual(['monthly', 'yearly']);
  });

  test('rejects when the store returns no product', async () => {
    const { appStore, billing } = setUpAppStore();
    appStore.getProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow('no Plus product');
  });
});

describe('purchase', () => {
  test.each([
    ['yearly', true, 'smidgen.plus.yearly.trial'],
    ['yearly', false, 'smidgen.plus.yearly'],
    ['monthly', true, 'smidgen.plus.monthly'],
    ['lifetime', true, 'smidgen.plus.lifetime'],
  ] as const)('%s with trial %s buys %s', async (productId, trial, expectedStoreProductId) => {
    const { appStore, billing } = setUpAppStore();

    await billing.purchase(productId, { trial });

    expect(appStore.purchase).toHaveBeenCalledWith(expectedStoreProductId);
  });

  test.each([
    ['verified', 'purchased'],
    ['unverified', 'refused'],
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
    ['failed', 'refused'],
  ] as const)('maps the status %s to %s', async (status, expectedResult) => {
    const { appStore, billing } = setUpAppStore();
    appStore.purchase.mockResolvedValue(status);

    expect(await billing.purchase('monthly', { trial: false })).toBe(expectedResult);
  });
});

describe('getEntitlement', () => {
  test.each<[string, AppStoreTransaction[], object]>([
    ['no purchase', [], { tier: 'none', expiresAt: null, hasRenewingSubscription: false }],
    [
      'a subscription',
      [MONTHLY],
      { tier: 'monthly', expiresAt: FUTURE, inTrial: false, hasRenewingSubscription: true },
    ],
    [
      'a cancelled subscription',
      [{ ...MONTHLY, willAutoRenew: false }],
      { tier: 'monthly', hasRenewingSubscription: false },
    ],
    ['a trial', [TRIAL], { tier: 'yearly', expiresAt: FUTURE, inTrial: true }],
    ['a converted trial', [{ ...TRIAL, isFreeTrial: false }], { tier: 'yearly', inTrial: false }],
    ['a grace period', [{ ...MONTHLY, ...IN_GRACE_PERIOD }], { tier: 'monthly', expiresAt: FUTURE }],
    ['a grace period after a trial', [{ ...TRIAL, ...IN_GRACE_PERIOD }], { tier: 'yearly', inTrial: false }],
    ['a replaced plan', [{ ...TRIAL, isUpgraded: true }, MONTHLY], { tier: 'monthly' }],
    ['a refund', [{ ...LIFETIME, revocationDate: Date.parse(PAST) }], { tier: 'none' }],
    ['an unverified transaction', [{ productId: LIFETIME.productId, isVerified: false }], { tier: 'none' }],
    ['an unknown product', [{ ...MONTHLY, productId: 'smidgen.other' }], { tier: 'none' }],
    ['lifetime', [LIFETIME], { tier: 'lifetime', expiresAt: null, hasRenewingSubscription: false }],
    [
      'lifetime beside a trial',
      [TRIAL, LIFETIME],
      { tier: 'lifetime', inTrial: false, hasRenewingSubscription: true },
    ],
  ])('derives the entitlement for %s', async (_situation, transactions, expected) => {
    expect(await setUpAppStore(transactions).billing.getEntitlement()).toMatchObject({
      ...expected,
      lastVerifiedAt: NOW,
    });
  });

  test('finishes the verified transactions', async () => {
    const { appStore, billing } = setUpAppStore([MONTHLY]);

    await billing.getEntitlement();

    expect(appStore.finishVerifiedTransactions).toHaveBeenCalledTimes(1);
  });

  test('rejects an empty answer while offline, so that the cached entitlement holds', async () => {
    const { appStore, billing } = setUpAppStore([]);
    appStore.getProducts.mockRejectedValue(new Error('networkError'));

    await expect(billing.getEntitlement()).rejects.toThrow('networkError');
  });

  test('returns an active subscription while offline', async () => {
    const { appStore, billing } = setUpAppStore([MONTHLY]);
    appStore.getProducts.mockRejectedValue(new Error('networkError'));

    expect(await billing.getEntitlement()).toMatchObject({ tier: 'monthly' });
  });
});

test.each([
  ['completed', 'completed'],
  ['userCancelled', 'cancelled'],
] as const)('restore maps the status %s to %s', async (status, expectedResult) => {
  const { appStore, billing } = setUpAppStore();
  appStore.sync.mockResolvedValue(status);

  expect(await billing.restore()).toBe(expectedResult);
});

test('openManage shows the subscription sheet', async () => {
  const { appStore, billing } = setUpAppStore();

  await billing.openManage();

  expect(appStore.showManageSubscriptions).toHaveBeenCalledTimes(1);
});

test('onEntitlementChanged subscribes to transaction updates until unsubscribed', () => {
  const { appStore, billing } = setUpAppStore();
  const [listener, remove] = [jest.fn(), jest.fn()];
  appStore.addListener.mockReturnValue({ remove });

  billing.onEntitlementChanged(listener)();

  expect(appStore.addListener).toHaveBeenCalledWith('onTransactionUpdated', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
