import type { PlusProductId } from '../domain/entitlement';
import type { PlusProduct } from '../domain/product';

/** The product ids in App Store Connect and in the Play Console. */
export const STORE_PRODUCT_IDS: Record<PlusProductId, string> = {
  monthly: 'smidgen.plus.monthly',
  yearly: 'smidgen.plus.yearly',
  lifetime: 'smidgen.plus.lifetime',
};

/** The App Store applies an introductory offer automatically, so the trial needs a product of its own. */
export const APP_STORE_TRIAL_PRODUCT_ID = 'smidgen.plus.yearly.trial';

/** Ordered from the lowest tier to the highest. */
export const PLUS_PRODUCT_IDS: readonly PlusProductId[] = ['monthly', 'yearly', 'lifetime'];

/** Returns null unless `period` is an ISO 8601 duration in days or weeks: months have no fixed day count. */
export function parseTrialOffer(period: string): PlusProduct['trialOffer'] {
  const match = /^P(\d+)([DW])$/.exec(period);
  if (match === null) return null;
  return { dayCount: Number(match[1]) * (match[2] === 'W' ? 7 : 1) };
}

/** Omits products without a price. Throws when none has one, which is how a store can answer offline. */
export function buildPlusProducts(
  getPriceText: (productId: PlusProductId) => string | undefined,
  yearlyTrialOffer: PlusProduct['trialOffer'],
): PlusProduct[] {
  const products = PLUS_PRODUCT_IDS.flatMap((id) => {
    const priceText = getPriceText(id);
    return priceText === undefined
      ? []
      : [{ id, priceText, trialOffer: id === 'yearly' ? yearlyTrialOffer : null }];
  });
  if (products.length === 0) throw new Error('The store returned no Plus product');
  return products;
}
