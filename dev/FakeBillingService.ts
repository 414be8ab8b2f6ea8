import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import type {
  BillingService,
  PurchaseResult,
  RestoreResult,
  StoreEntitlement,
} from '../src/features/plus/application/BillingService';
import {
  type Entitlement,
  NO_ENTITLEMENT,
  type PlusProductId,
} from '../src/features/plus/domain/entitlement';
import type { PlusProduct } from '../src/features/plus/domain/product';

/**
 * `slow` answers every call after 3 seconds, `timeout` rejects after 30 seconds and `unreachable` rejects
 * at once. `refuse`, `cancel` and `pending` set the result of `purchase`; `cancel` also that of `restore`.
 */
export type FakeBillingMode =
  'succeed' | 'slow' | 'timeout' | 'unreachable' | 'refuse' | 'cancel' | 'pending';

const SLOW_DELAY_MS = 3_000;
const TIMEOUT_MS = 30_000;
const TRIAL_DAY_COUNT = 3;

function waitFor(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

function calculateExpiry(tier: Entitlement['tier'], inTrial: boolean): string | null {
  if (tier === 'none' || tier === 'lifetime') return null;
  const now = new Date();
  return (inTrial ? addDays(now, TRIAL_DAY_COUNT) : addMonths(now, tier === 'yearly' ? 12 : 1)).toISOString();
}

/** An in-memory store account. */
export class FakeBillingService implements BillingService {
  private mode: FakeBillingMode = 'succeed';
  private entitlement = NO_ENTITLEMENT;
  private hasRenewingSubscription = false;
  private isTrialEligible = true;
  private pendingPurchase: { productId: PlusProductId; trial: boolean } | null = null;
  private readonly listeners = new Set<() => void>();

  async getProducts(): Promise<PlusProduct[]> {
    await this.simulateConnection();
    const trialOffer = this.isTrialEligible ? { dayCount: TRIAL_DAY_COUNT } : null;
    return [
      { id: 'monthly', priceText: '$4.99', trialOffer: null },
      { id: 'yearly', priceText: '$29.99', trialOffer },
      { id: 'lifetime', priceText: '$59.99', trialOffer: null },
    ];
  }

  async purchase(productId: PlusProductId, { trial }: { trial: boolean }): Promise<PurchaseResult> {
    await this.simulateConnection();
    if (this.mode === 'refuse') return 'refused';
    if (this.mode === 'cancel') return 'cancelled';
    if (this.mode === 'pending') {
      this.pendingPurchase = { productId, trial };
      return 'pending';
    }
    this.completePurchase(productId, trial);
    return 'purchased';
  }

  async restore(): Promise<RestoreResult> {
    await this.simulateConnection();
    return this.mode === 'cancel' ? 'cancelled' : 'completed';
  }

  /** Reports the state at the time of the call, so that a slow answer can arrive out of date. */
  async getEntitlement(): Promise<StoreEntitlement> {
    const storeEntitlement = {
      ...this.entitlement,
      hasRenewingSubscription: this.hasRenewingSubscription,
      lastVerifiedAt: new Date().toISOString(),
    };
    await this.simulateConnection();
    return storeEntitlement;
  }

  openManage(): Promise<void> {
    return this.simulateConnection();
  }

  onEntitlementChanged(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  setMode(mode: FakeBillingMode): void {
    this.mode = mode;
  }

  setTrialEligibility(isTrialEligible: boolean): void {
    this.isTrialEligible = isTrialEligible;
  }

  /** Replaces what the account owns without notifying listeners, like a purchase on another device. */
  setTier(tier: Entitlement['tier'], { inTrial = false } = {}): void {
    this.entitlement = { ...NO_ENTITLEMENT, tier, inTrial, expiresAt: calculateExpiry(tier, inTrial) };
    this.hasRenewingSubscription = tier === 'monthly' || tier === 'yearly';
  }

  /** Turns renewal off. Plus continues until `expire`. */
  cancelSubscription(): void {
    this.hasRenewingSubscription = false;
    this.notifyListeners();
  }

  /** Ends the subscription. A lifetime purchase stays. */
  expire(): void {
    this.setTier(this.entitlement.tier === 'lifetime' ? 'lifetime' : 'none');
    this.notifyListeners();
  }

  approvePendingPurchase(): void {
    if (this.pendingPurchase === null) throw new Error('approvePendingPurchase requires a pending purchase');
    this.completePurchase(this.pendingPurchase.productId, this.pendingPurchase.trial);
    this.pendingPurchase = null;
    this.notifyListeners();
  }

  private completePurchase(productId: PlusProductId, trial: boolean): void {
    const hadRenewingSubscription = this.hasRenewingSubscription;
    const inTrial = productId === 'yearly' && trial && this.isTrialEligible;
    this.setTier(productId, { inTrial });
    this.hasRenewingSubscription ||= hadRenewingSubscription;
    if (inTrial) this.isTrialEligible = false;
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }

  private async simulateConnection(): Promise<void> {
    const { mode } = this;
    if (mode === 'slow') await waitFor(SLOW_DELAY_MS);
    if (mode === 'timeout') await waitFor(TIMEOUT_MS);
    if (mode === 'timeout' || mode === 'unreachable') {
      throw new Error(`Store request failed in mode "${mode}"`);
    }
  }
}
