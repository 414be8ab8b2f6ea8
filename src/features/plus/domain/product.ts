import type { PlusProductId } from './entitlement';

export interface PlusProduct {
  id: PlusProductId;
  /** The amount billed per period, or once, as the store formats it. */
  priceText: string;
  /** Null unless the product has a free trial and the store account is eligible for it. */
  trialOffer: { dayCount: number } | null;
}
