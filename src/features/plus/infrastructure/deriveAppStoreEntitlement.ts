import type { AppStoreTransaction } from '../../../../modules/store-billing/appStore';
import type { StoreEntitlement } from '../application/BillingService';
import type { PlusProductId } from '../domain/entitlement';
import { combineOwnedProducts, type OwnedProduct } from './combineOwnedProducts';
import { APP_STORE_TRIAL_PRODUCT_ID, PLUS_PRODUCT_IDS, STORE_PRODUCT_IDS } from './storeCatalog';

function findTier(storeProductId: string): PlusProductId | undefined {
  if (storeProductId === APP_STORE_TRIAL_PRODUCT_ID) return 'yearly';
  return PLUS_PRODUCT_IDS.find((tier) => STORE_PRODUCT_IDS[tier] === storeProductId);
}

function parseTransaction(transaction: AppStoreTransaction, now: Date): OwnedProduct | null {
  const {
    isVerified,
    isUpgraded,
    revocationDate,
    expirationDate = 0,
    gracePeriodExpirationDate = 0,
  } = transaction;
  const tier = findTier(transaction.productId);
  if (tier === undefined || !isVerified || isUpgraded || revocationDate !== undefined) return null;
  if (tier === 'lifetime') return { tier, expiresAt: null, inTrial: false, isRenewing: false };

  return {
    tier,
    expiresAt: new Date(Math.max(expirationDate, gracePeriodExpirationDate)),
    // A trial transaction stays current during the grace period that follows a failed first charge.
    inTrial: transaction.isFreeTrial === true && now.getTime() < expirationDate,
    // Without renewal information, a redundant notice costs the user less than an unexpected charge.
    isRenewing: transaction.willAutoRenew ?? true,
  };
}

export function deriveAppStoreEntitlement(transactions: AppStoreTransaction[], now: Date): StoreEntitlement {
  return combineOwnedProducts(
    transactions.flatMap((transaction) => parseTransaction(transaction, now) ?? []),
    now,
  );
}
