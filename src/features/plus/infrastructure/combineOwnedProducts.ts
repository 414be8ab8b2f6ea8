import type { StoreEntitlement } from '../application/BillingService';
import type { PlusProductId } from '../domain/entitlement';
import { PLUS_PRODUCT_IDS } from './storeCatalog';

export interface OwnedProduct {
  tier: PlusProductId;
  expiresAt: Date | null;
  inTrial: boolean;
  isRenewing: boolean;
}

/** An account can own several products at once; the highest tier decides. */
export function combineOwnedProducts(ownedProducts: OwnedProduct[], now: Date): StoreEntitlement {
  const [highest] = [...ownedProducts].sort(
    (first, second) => PLUS_PRODUCT_IDS.indexOf(second.tier) - PLUS_PRODUCT_IDS.indexOf(first.tier),
  );
  return {
    tier: highest?.tier ?? 'none',
    expiresAt: highest?.expiresAt?.toISOString() ?? null,
    inTrial: highest?.inTrial ?? false,
    lastVerifiedAt: now.toISOString(),
    hasRenewingSubscription: ownedProducts.some((product) => product.isRenewing),
  };
}
