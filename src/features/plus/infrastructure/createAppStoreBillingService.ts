import type {
  AppStoreBillingModule,
  AppStoreProduct,
  AppStorePurchaseStatus,
} from '../../../../modules/store-billing/appStore';
import type { BillingService, PurchaseResult } from '../application/BillingService';
import type { PlusProduct } from '../domain/product';
import { deriveAppStoreEntitlement } from './deriveAppStoreEntitlement';
import {
  APP_STORE_TRIAL_PRODUCT_ID,
  buildPlusProducts,
  parseTrialOffer,
  STORE_PRODUCT_IDS,
} from './storeCatalog';

const PURCHASE_RESULTS: Record<AppStorePurchaseStatus, PurchaseResult> = {
  verified: 'purchased',
  unverified: 'refused',
  pending: 'pending',
  userCancelled: 'cancelled',
  failed: 'refused',
};

function findProduct(products: AppStoreProduct[], storeProductId: string): AppStoreProduct | undefined {
  return products.find((product) => product.id === storeProductId);
}

function findTrialOffer(products: AppStoreProduct[]): PlusProduct['trialOffer'] {
  const trialProduct = findProduct(products, APP_STORE_TRIAL_PRODUCT_ID);
  const offer = trialProduct?.introductoryOffer;
  // The yearly card shows one price, so the trial must not renew at another.
  const hasSamePrice =
    trialProduct?.displayPrice === findProduct(products, STORE_PRODUCT_IDS.yearly)?.displayPrice;
  return offer?.isFreeTrial && offer.isEligible && hasSamePrice ? parseTrialOffer(offer.period) : null;
}

export function createAppStoreBillingService(appStore: AppStoreBillingModule): BillingService {
  async function getProducts(): Promise<PlusProduct[]> {
    const products = await appStore.getProducts([
      ...Object.values(STORE_PRODUCT_IDS),
      APP_STORE_TRIAL_PRODUCT_ID,
    ]);
    return buildPlusProducts(
      (id) => findProduct(products, STORE_PRODUCT_IDS[id])?.displayPrice,
      findTrialOffer(products),
    );
  }

  return {
    getProducts,

    async purchase(productId, { trial }) {
      const storeProductId =
        productId === 'yearly' && trial ? APP_STORE_TRIAL_PRODUCT_ID : STORE_PRODUCT_IDS[productId];
      return PURCHASE_RESULTS[await appStore.purchase(storeProductId)];
    },

    async restore() {
      return (await appStore.sync()) === 'completed' ? 'completed' : 'cancelled';
    },

    async getEntitlement() {
      const entitlement = deriveAppStoreEntitlement(await appStore.getCurrentEntitlements(), new Date());
      await appStore.finishVerifiedTransactions();
      // Offline, StoreKit drops a subscription at its expiry even if it has renewed. An empty answer
      // therefore counts only when a product request proves that the store is reachable.
      if (entitlement.tier === 'none') await getProducts();
      return entitlement;
    },

    openManage: () => appStore.showManageSubscriptions(),

    onEntitlementChanged(listener) {
      const subscription = appStore.addListener('onTransactionUpdated', listener);
      return () => subscription.remove();
    },
  };
}
