import type { PlayPurchase } from '../../../../modules/store-billing/playBilling';
import { derivePlayEntitlement } from './derivePlayEntitlement';

const MONTHLY: PlayPurchase = {
  products: ['smidgen.plus.monthly'],
  purchaseToken: 'monthly-token',
  purchaseState: 1,
  purchaseTime: Date.parse('2027-01-31T12:00:00.000Z'),
  isAcknowledged: true,
  isAutoRenewing: true,
};
const YEARLY = { ...MONTHLY, products: ['smidgen.plus.yearly'], purchaseToken: 'yearly-token' };
const LIFETIME = { ...MONTHLY, products: ['smidgen.plus.lifetime'], isAutoRenewing: false };
const TRIAL_RECORD = { purchaseToken: 'yearly-token', dayCount: 3 };
const NOW = new Date('2027-02-01T12:00:00.000Z');

test.each<[string, PlayPurchase[], object]>([
  ['an empty list, as after an expiry or a refund', [], { tier: 'none', expiresAt: null }],
  ['a pending purchase', [{ ...LIFETIME, purchaseState: 2 }], { tier: 'none' }],
  ['an unspecified state', [{ ...LIFETIME, purchaseState: 0 }], { tier: 'none' }],
  ['an unknown product', [{ ...MONTHLY, products: ['smidgen.other'] }], { tier: 'none' }],
  ['a subscription', [MONTHLY], { tier: 'monthly', inTrial: false, hasRenewingSubscription: true }],
  [
    'a cancelled subscription',
    [{ ...YEARLY, isAutoRenewing: false }],
    { tier: 'yearly', hasRenewingSubscription: false },
  ],
  ['both plans during a change', [MONTHLY, YEARLY], { tier: 'yearly' }],
  ['lifetime', [LIFETIME], { tier: 'lifetime', expiresAt: null, hasRenewingSubscription: false }],
  [
    'lifetime beside a subscription',
    [MONTHLY, LIFETIME],
    { tier: 'lifetime', hasRenewingSubscription: true },
  ],
])('derives the entitlement for %s', (_situation, purchases, expected) => {
  expect(derivePlayEntitlement(purchases, null, NOW)).toMatchObject(expected);
});

test.each([
  ['2027-01-30T12:00:00.000Z', '2027-02-28T12:00:00.000Z'],
  ['2027-02-28T11:59:59.000Z', '2027-02-28T12:00:00.000Z'],
  ['2027-02-28T12:00:00.000Z', '2027-03-31T12:00:00.000Z'],
  ['2031-06-05T12:00:00.000Z', '2031-06-30T12:00:00.000Z'],
])('at %s a listed monthly subscription lasts until %s, also in a grace period', (now, expectedExpiry) => {
  expect(derivePlayEntitlement([MONTHLY], null, new Date(now)).expiresAt).toBe(expectedExpiry);
});

test.each([
  ['2027-02-03T11:59:59.000Z', true, '2027-02-03T12:00:00.000Z'],
  ['2027-02-03T12:00:00.000Z', false, '2028-02-03T12:00:00.000Z'],
])('at %s a recorded trial has inTrial %s and expires at %s', (now, inTrial, expiresAt) => {
  expect(derivePlayEntitlement([YEARLY], TRIAL_RECORD, new Date(now))).toMatchObject({ inTrial, expiresAt });
});

test('ignores the trial record of another purchase', () => {
  expect(derivePlayEntitlement([{ ...YEARLY, purchaseToken: 'new-token' }], TRIAL_RECORD, NOW)).toMatchObject(
    {
      inTrial: false,
      expiresAt: '2028-01-31T12:00:00.000Z',
    },
  );
});
