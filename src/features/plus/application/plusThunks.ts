import type { AppThunk } from '../../../app/store/storeTypes';
import type { PlusProductId } from '../domain/entitlement';
import type { PurchaseResult } from './BillingService';
import { selectHasPlus } from './plusSelectors';
import { setEntitlement } from './plusSlice';

/** `unconfirmed`: the store took the purchase, but has not reported an entitlement for it. */
export type PurchaseOutcome = PurchaseResult | 'unconfirmed' | 'unreachable';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled' | 'unreachable';

// Responses can arrive out of order. A counter orders them even if the clock is changed in between.
let lastRequestNumber = 0;
let appliedRequestNumber = 0;

/** Resolves with whether the store responded. If it did not, the cached entitlement stays. */
export function refreshEntitlement(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { billing }) => {
    const requestNumber = ++lastRequestNumber;
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (entitlement === null) return false;
    if (requestNumber > appliedRequestNumber) {
      appliedRequestNumber = requestNumber;
      dispatch(setEntitlement(entitlement));
    }
    return true;
  };
}

export function purchasePlus(
  productId: PlusProductId,
  options: { trial: boolean },
): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { billing }) => {
    const result = await billing.purchase(productId, options).catch(() => 'unreachable' as const);
    const refresh = dispatch(refreshEntitlement());
    // Only a completed purchase needs the entitlement for its outcome.
    if (result !== 'purchased') return result;
    return (await refresh) && selectHasPlus(getState()) ? 'purchased' : 'unconfirmed';
  };
}

export function restorePurchases(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, getState, { billing }) => {
    const result = await billing.restore().catch(() => 'unreachable' as const);
    const refresh = dispatch(refreshEntitlement());
    if (result !== 'completed') return result;
    if (!(await refresh)) return 'unreachable';
    return selectHasPlus(getState()) ? 'restored' : 'nothingToRestore';
  };
}
