import {
  PLAY_PURCHASE_STATE,
  type PlayBillingFlowRequest,
  type PlayProductDetails,
  type PlayPurchase,
  type PlaySubscriptionOffer,
} from '../../../../modules/store-billing/playBilling';
import type { PlusProduct } from '../domain/product';
import { buildPlusProducts, parseTrialOffer, STORE_PRODUCT_IDS } from './storeCatalog';

export function findBasePlan(details: PlayProductDetails | undefined): PlaySubscriptionOffer | undefined {
  return details?.subscriptionOffers.find((offer) => offer.offerId === null);
}

/** Accepts only a free phase followed by the standard price, because the Plus screen states no other terms. */
export function findTrial(
  details: PlayProductDetails | undefined,
): { offerToken: string; dayCount: number } | null {
  for (const { offerToken, pricingPhases } of details?.subscriptionOffers ?? []) {
    const [firstPhase] = pricingPhases;
    if (pricingPhases.length !== 2 || firstPhase?.priceAmountMicros !== 0) continue;
    const trialOffer = parseTrialOffer(firstPhase.billingPeriod);
    if (trialOffer !== null) return { offerToken, ...trialOffer };
  }
  return null;
}

export function parsePlayProducts(detailsList: PlayProductDetails[]): PlusProduct[] {
  const findDetails = (storeProductId: string) =>
    detailsList.find((details) => details.productId === storeProductId);
  const trial = findTrial(findDetails(STORE_PRODUCT_IDS.yearly));
  return buildPlusProducts(
    (id) => {
      const details = findDetails(STORE_PRODUCT_IDS[id]);
      return details?.oneTimeFormattedPrice ?? findBasePlan(details)?.pricingPhases[0]?.formattedPrice;
    },
    trial && { dayCount: trial.dayCount },
  );
}

/** Without a replacement, Play would bill both subscriptions. A downgrade waits for the paid year to end. */
export function findReplacement(
  newProductId: 'monthly' | 'yearly',
  subscriptions: PlayPurchase[],
): PlayBillingFlowRequest['replacement'] {
  const isUpgrade = newProductId === 'yearly';
  const oldProductId = isUpgrade ? STORE_PRODUCT_IDS.monthly : STORE_PRODUCT_IDS.yearly;
  const oldPurchase = subscriptions.find(
    ({ products, purchaseState }) =>
      purchaseState === PLAY_PURCHASE_STATE.purchased && products.includes(oldProductId),
  );
  if (oldPurchase === undefined) return null;
  return {
    oldProductId,
    oldPurchaseToken: oldPurchase.purchaseToken,
    mode: isUpgrade ? 'CHARGE_FULL_PRICE' : 'DEFERRED',
  };
}
