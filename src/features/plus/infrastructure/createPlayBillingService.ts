import { Linking } from 'react-native';

import {
  PLAY_PURCHASE_STATE,
  PLAY_RESPONSE_CODE,
  type PlayBillingFlowRequest,
  type PlayBillingModule,
  type PlayPurchase,
} from '../../../../modules/store-billing/playBilling';
import type { KeyValueStorage } from '../../../shared/storage/KeyValueStorage';
import type { BillingService, PurchaseResult } from '../application/BillingService';
import { derivePlayEntitlement } from './derivePlayEntitlement';
import { findBasePlan, findReplacement, findTrial, parsePlayProducts } from './playOffers';
import { readPlayTrialRecord, writePlayTrialRecord } from './playTrialRecord';
import { STORE_PRODUCT_IDS } from './storeCatalog';

const MANAGE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

const UNREACHABLE_RESPONSE_CODES: readonly number[] = [
  PLAY_RESPONSE_CODE.serviceTimeout,
  PLAY_RESPONSE_CODE.serviceDisconnected,
  PLAY_RESPONSE_CODE.serviceUnavailable,
  PLAY_RESPONSE_CODE.networkError,
];

function getPurchaseResult(purchase: PlayPurchase | undefined): PurchaseResult {
  return purchase?.purchaseState === PLAY_PURCHASE_STATE.pending ? 'pending' : 'purchased';
}

export function createPlayBillingService(play: PlayBillingModule, storage: KeyValueStorage): BillingService {
  /** Google refunds a purchase that stays unacknowledged for 3 days. Every query retries a failed call. */
  async function acknowledgePurchases(purchases: PlayPurchase[]): Promise<void> {
    await Promise.allSettled(
      purchases
        .filter(
          (purchase) => purchase.purchaseState === PLAY_PURCHASE_STATE.purchased && !purchase.isAcknowledged,
        )
        .map((purchase) => play.acknowledgePurchase(purchase.purchaseToken)),
    );
  }

  async function syncPurchases(): Promise<PlayPurchase[]> {
    const purchases = (await Promise.all([play.queryPurchases('subs'), play.queryPurchases('inapp')])).flat();
    await acknowledgePurchases(purchases);
    return purchases;
  }

  async function runBillingFlow(
    request: PlayBillingFlowRequest,
    trialDayCount?: number,
  ): Promise<PurchaseResult> {
    const { responseCode, purchases } = await play.launchBillingFlow(request);
    if (UNREACHABLE_RESPONSE_CODES.includes(responseCode)) {
      throw new Error(`launchBillingFlow failed with responseCode ${responseCode}`);
    }
    if (responseCode === PLAY_RESPONSE_CODE.userCanceled) return 'cancelled';
    if (responseCode === PLAY_RESPONSE_CODE.itemAlreadyOwned) {
      const ownedPurchase = (await syncPurchases()).find(({ products }) =>
        products.includes(request.productId),
      );
      return ownedPurchase === undefined ? 'refused' : getPurchaseResult(ownedPurchase);
    }
    if (responseCode !== PLAY_RESPONSE_CODE.ok) return 'refused';

    // A deferred plan change can succeed without a purchase.
    const [purchase] = purchases;
    if (purchase !== undefined && trialDayCount !== undefined) {
      await writePlayTrialRecord(storage, { purchaseToken: purchase.purchaseToken, dayCount: trialDayCount });
    }
    await acknowledgePurchases(purchases);
    return getPurchaseResult(purchase);
  }

  return {
    async getProducts() {
      const detailsLists = await Promise.all([
        play.queryProductDetails('subs', [STORE_PRODUCT_IDS.monthly, STORE_PRODUCT_IDS.yearly]),
        play.queryProductDetails('inapp', [STORE_PRODUCT_IDS.lifetime]),
      ]);
      return parsePlayProducts(detailsLists.flat());
    },

    async purchase(plusProductId, options) {
      const productId = STORE_PRODUCT_IDS[plusProductId];
      if (plusProductId === 'lifetime') {
        return runBillingFlow({ productType: 'inapp', productId, offerToken: null, replacement: null });
      }

      const [details] = await play.queryProductDetails('subs', [productId]);
      const trial = plusProductId === 'yearly' && options.trial ? findTrial(details) : null;
      const offerToken = (trial ?? findBasePlan(details))?.offerToken;
      if (offerToken === undefined) return 'refused';
      const replacement = findReplacement(plusProductId, await play.queryPurchases('subs'));
      return runBillingFlow({ productType: 'subs', productId, offerToken, replacement }, trial?.dayCount);
    },

    async restore() {
      await syncPurchases();
      return 'completed';
    },

    async getEntitlement() {
      return derivePlayEntitlement(await syncPurchases(), await readPlayTrialRecord(storage), new Date());
    },

    async openManage() {
      await Linking.openURL(MANAGE_SUBSCRIPTIONS_URL);
    },

    onEntitlementChanged(listener) {
      const subscription = play.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
