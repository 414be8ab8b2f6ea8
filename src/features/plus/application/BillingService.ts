import type { Entitlement, PlusProductId } from '../domain/entitlement';
import type { PlusProduct } from '../domain/product';

/** `pending` awaits a parent's approval or a cash payment, and completes through `onEntitlementChanged`. */
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** `cancelled` means that the user dismissed the store's sign-in prompt. */
export type RestoreResult = 'completed' | 'cancelled';

export interface StoreEntitlement extends Entitlement {
  /** Also true beside the lifetime tier: buying lifetime does not cancel a subscription. */
  hasRenewingSubscription: boolean;
}

/** Every method rejects when the store is unreachable. Call `getEntitlement` after `purchase` and `restore`. */
export interface BillingService {
  /** Resolves in the order monthly, yearly, lifetime. */
  getProducts(): Promise<PlusProduct[]>;
  /** `trial` applies only to a product whose `trialOffer` is not null. */
  purchase(productId: PlusProductId, options: { trial: boolean }): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  getEntitlement(): Promise<StoreEntitlement>;
  openManage(): Promise<void>;
  /** Signals that `getEntitlement` may have a new result. Returns the unsubscribe function. */
  onEntitlementChanged(listener: () => void): () => void;
}
