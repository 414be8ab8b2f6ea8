import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';

import { PLAY_PURCHASE_STATE, type PlayPurchase } from '../../../../modules/store-billing/playBilling';
import type { StoreEntitlement } from '../application/BillingService';
import { combineOwnedProducts, type OwnedProduct } from './combineOwnedProducts';
import type { PlayTrialRecord } from './playTrialRecord';
import { PLUS_PRODUCT_IDS, STORE_PRODUCT_IDS } from './storeCatalog';

const PERIOD_MONTH_COUNTS = { monthly: 1, yearly: 12 };

function findNextBillingDate(firstBillingDate: Date, periodMonthCount: number, now: Date): Date {
  let monthCount = periodMonthCount;
  while (addMonths(firstBillingDate, monthCount) <= now) monthCount += periodMonthCount;
  return addMonths(firstBillingDate, monthCount);
}

function parsePurchase(
  purchase: PlayPurchase,
  trial: PlayTrialRecord | null,
  now: Date,
): OwnedProduct | null {
  const tier = PLUS_PRODUCT_IDS.find((id) => purchase.products.includes(STORE_PRODUCT_IDS[id]));
  if (tier === undefined || purchase.purchaseState !== PLAY_PURCHASE_STATE.purchased) return null;
  if (tier === 'lifetime') return { tier, expiresAt: null, inTrial: false, isRenewing: false };

  const trialDayCount = trial?.purchaseToken === purchase.purchaseToken ? trial.dayCount : 0;
  const firstBillingDate = addHours(purchase.purchaseTime, trialDayCount * 24);
  const inTrial = trialDayCount > 0 && now < firstBillingDate;
  return {
    tier,
    expiresAt: inTrial
      ? firstBillingDate
      : findNextBillingDate(firstBillingDate, PERIOD_MONTH_COUNTS[tier], now),
    inTrial,
    isRenewing: purchase.isAutoRenewing,
  };
}

/**
 * Play reports no expiry date to the device. A listed purchase is active, and `expiresAt` is an estimate
 * that only bounds offline access.
 */
export function derivePlayEntitlement(
  purchases: PlayPurchase[],
  trial: PlayTrialRecord | null,
  now: Date,
): StoreEntitlement {
  return combineOwnedProducts(
    purchases.flatMap((purchase) => parsePurchase(purchase, trial, now) ?? []),
    now,
  );
}
