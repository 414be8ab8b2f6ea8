import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import type {
  PlayBillingModule,
  PlayProductDetails,
  PlayPurchase,
  PlaySubscriptionOffer,
} from '../../../../modules/store-billing/playBilling';
import type { KeyValueStorage } from '../../../shared/storage/KeyValueStorage';
import { createPlayBillingService } from './createPlayBillingService';

const YEARLY_PHASE = { billingPeriod: 'P1Y', formattedPrice: '$29.99', priceAmountMicros: 29_990_000 };
const MONTHLY_PHASE = { billingPeriod: 'P1M', formattedPrice: '$4.99', priceAmountMicros: 4_990_000 };
const FREE_PHASE = { billingPeriod: 'P3D', formattedPrice: 'Free', priceAmountMicros: 0 };
const TRIAL_OFFER = {
  offerId: 'trial',
  offerToken: 'trial-offer',
  pricingPhases: [FREE_PHASE, YEARLY_PHASE],
};

function buildProductDetails(yearlyOffers: PlaySubscriptionOffer[]): PlayProductDetails[] {
  const monthlyPlan = { offerId: null, offerToken: 'monthly-plan', pricingPhases: [MONTHLY_PHASE] };
  const yearlyPlan = { offerId: null, offerToken: 'yearly-plan', pricingPhases: [YEARLY_PHASE] };
  return [
    {
      productId: 'smidgen.plus.yearly',
      oneTimeFormattedPrice: null,
      subscriptionOffers: [...yearlyOffers, yearlyPlan],
    },
    { productId: 'smidgen.plus.monthly', oneTimeFormattedPrice: null, subscriptionOffers: [monthlyPlan] },
    { productId: 'smidgen.plus.lifetime', oneTimeFormattedPrice: '$59.99', subscriptionOffers: [] },
  ];
}

function buildPurchase(tier: string, override: Partial<PlayPurchase> = {}): PlayPurchase {
  return {
    products: [`smidgen.plus.${tier}`],
    purchaseToken: `${tier}-token`,
    purchaseState: 1,
    purchaseTime: Date.now(),
    isAcknowledged: false,
    isAutoRenewing: tier !== 'lifetime',
    ...override,
  };
}

function setUpPlay({
  purchases = [],
  yearlyOffers = [TRIAL_OFFER],
  storage = AsyncStorage,
}: { purchases?: PlayPurchase[]; yearlyOffers?: PlaySubscriptionOffer[]; storage?: KeyValueStorage } = {}) {
  const hasType = (productId: string | undefined, type: string) =>
    (productId === 'smidgen.plus.lifetime') === (type === 'inapp');
  const play: jest.Mocked<PlayBillingModule> = {
    queryProductDetails: jest.fn((type, ids) =>
      Promise.resolve(
        buildProductDetails(yearlyOffers).filter(
          ({ productId }) => ids.includes(productId) && hasType(productId, type),
        ),
      ),
    ),
    queryPurchases: jest.fn((type) =>
      Promise.resolve(purchases.filter(({ products }) => hasType(products[0], type))),
    ),
    launchBillingFlow: jest.fn().mockResolvedValue({ responseCode: 0, purchases }),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  return { play, billing: createPlayBillingService(play, storage) };
}

beforeEach(() => AsyncStorage.clear());

describe('getProducts', () => {
  test('returns the three plans in order with the base plan prices and the trial', async () => {
    expect(await setUpPlay().billing.getProducts()).toEqual([
      { id: 'monthly', priceText: '$4.99', trialOffer: null },
      { id: 'yearly', priceText: '$29.99', trialOffer: { dayCount: 3 } },
      { id: 'lifetime', priceText: '$59.99', trialOffer: null },
    ]);
  });

  test.each([
    ['no offer', [], null],
    ['a paid offer', [{ ...TRIAL_OFFER, pricingPhases: [MONTHLY_PHASE, YEARLY_PHASE] }], null],
    [
      'a trial and a discount',
      [{ ...TRIAL_OFFER, pricingPhases: [FREE_PHASE, MONTHLY_PHASE, YEARLY_PHASE] }],
      null,
    ],
    [
      'a free week',
      [{ ...TRIAL_OFFER, pricingPhases: [{ ...FREE_PHASE, billingPeriod: 'P1W' }, YEARLY_PHASE] }],
      { dayCount: 7 },
    ],
  ])('derives trialOffer from %s', async (_offer, yearlyOffers, expectedTrialOffer) => {
    const [, yearly] = await setUpPlay({ yearlyOffers }).billing.getProducts();

    expect(yearly?.trialOffer).toEqual(expectedTrialOffer);
  });
});

describe('purchase', () => {
  test.each([
    ['yearly', true, 'subs', 'trial-offer'],
    ['yearly', false, 'subs', 'yearly-plan'],
    ['monthly', true, 'subs', 'monthly-plan'],
    ['lifetime', false, 'inapp', null],
  ] as const)(
    '%s with trial %s launches a %s flow with offerToken %s',
    async (tier, trial, productType, offerToken) => {
      const { play, billing } = setUpPlay();

      await billing.purchase(tier, { trial });

      expect(play.launchBillingFlow).toHaveBeenCalledWith({
        productType,
        productId: `smidgen.plus.${tier}`,
        offerToken,
        replacement: null,
      });
    },
  );

  test.each([
    ['monthly', 'yearly', 'CHARGE_FULL_PRICE'],
    ['yearly', 'monthly', 'DEFERRED'],
  ] as const)('replaces %s with %s in the mode %s', async (oldTier, newTier, mode) => {
    const { play, billing } = setUpPlay({ purchases: [buildPurchase(oldTier)] });

    await billing.purchase(newTier, { trial: false });

    expect(play.launchBillingFlow.mock.lastCall?.[0].replacement).toEqual({
      oldProductId: `smidgen.plus.${oldTier}`,
      oldPurchaseToken: `${oldTier}-token`,
      mode,
    });
  });

  test.each([
    [1, 'purchased', [['lifetime-token']]],
    [2, 'pending', []],
  ])(
    'purchaseState %i gives %s and the acknowledgements %j',
    async (purchaseState, expectedResult, expectedCalls) => {
      const { play, billing } = setUpPlay({ purchases: [buildPurchase('lifetime', { purchaseState })] });

      expect(await billing.purchase('lifetime', { trial: false })).toBe(expectedResult);
      expect(play.acknowledgePurchase.mock.calls).toEqual(expectedCalls);
    },
  );

  test.each([
    ['USER_CANCELED', 1, [], 'cancelled'],
    ['BILLING_UNAVAILABLE', 3, [], 'refused'],
    ['ERROR', 6, [], 'refused'],
    ['ITEM_ALREADY_OWNED with a paid purchase', 7, [buildPurchase('lifetime')], 'purchased'],
    [
      'ITEM_ALREADY_OWNED with a pending purchase',
      7,
      [buildPurchase('lifetime', { purchaseState: 2 })],
      'pending',
    ],
    ['ITEM_ALREADY_OWNED without a purchase', 7, [], 'refused'],
  ])('maps %s', async (_response, responseCode, purchases, expectedResult) => {
    const { play, billing } = setUpPlay({ purchases });
    play.launchBillingFlow.mockResolvedValue({ responseCode, purchases: [] });

    expect(await billing.purchase('lifetime', { trial: false })).toBe(expectedResult);
  });

  test.each([-3, -1, 2, 12])('rejects on the connectivity responseCode %i', async (responseCode) => {
    const { play, billing } = setUpPlay();
    play.launchBillingFlow.mockResolvedValue({ responseCode, purchases: [] });

    await expect(billing.purchase('monthly', { trial: false })).rejects.toThrow(
      `responseCode ${responseCode}`,
    );
  });

  test.each([true, false])('with trial %s sets inTrial accordingly after a restart', async (trial) => {
    const purchases = [buildPurchase('yearly')];

    await setUpPlay({ purchases }).billing.purchase('yearly', { trial });

    expect(await setUpPlay({ purchases }).billing.getEntitlement()).toMatchObject({
      tier: 'yearly',
      inTrial: trial,
    });
  });

  test('grants Plus when storage fails', async () => {
    const rejectWithDiskError = () => Promise.reject(new Error('database or disk is full'));
    const storage = { ...AsyncStorage, getItem: rejectWithDiskError, setItem: rejectWithDiskError };
    const { billing } = setUpPlay({ purchases: [buildPurchase('yearly')], storage });

    expect(await billing.purchase('yearly', { trial: true })).toBe('purchased');
    expect(await billing.getEntitlement()).toMatchObject({ tier: 'yearly' });
  });
});

describe('getEntitlement', () => {
  test('grants Plus after a failed acknowledgement and retries it on the next call', async () => {
    const { play, billing } = setUpPlay({ purchases: [buildPurchase('lifetime')] });
    play.acknowledgePurchase.mockRejectedValueOnce(new Error('responseCode 12'));

    expect(await billing.getEntitlement()).toMatchObject({ tier: 'lifetime' });
    await billing.getEntitlement();

    expect(play.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  test('rejects when one of the two queries fails', async () => {
    const { play, billing } = setUpPlay({ purchases: [buildPurchase('monthly')] });
    play.queryPurchases.mockRejectedValueOnce(new Error('responseCode 2'));

    await expect(billing.getEntitlement()).rejects.toThrow('responseCode 2');
  });
});

test('restore acknowledges only the unacknowledged purchases', async () => {
  const { play, billing } = setUpPlay({
    purchases: [buildPurchase('monthly', { isAcknowledged: true }), buildPurchase('lifetime')],
  });

  expect(await billing.restore()).toBe('completed');
  expect(play.acknowledgePurchase.mock.calls).toEqual([['lifetime-token']]);
});

test('openManage opens the subscription page of Google Play', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await setUpPlay().billing.openManage();

  expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});

test('onEntitlementChanged subscribes to purchase updates until unsubscribed', () => {
  const { play, billing } = setUpPlay();
  const [listener, remove] = [jest.fn(), jest.fn()];
  play.addListener.mockReturnValue({ remove });

  billing.onEntitlementChanged(listener)();

  expect(play.addListener).toHaveBeenCalledWith('onPurchasesUpdated', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
