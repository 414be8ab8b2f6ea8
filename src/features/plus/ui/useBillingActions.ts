import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../shared/hooks/storeHooks';
import { useExclusiveAction } from '../../../shared/hooks/useExclusiveAction';
import { useServices } from '../../../shared/hooks/useServices';
import { selectPlusStatus } from '../application/plusSelectors';
import {
  purchasePlus,
  refreshEntitlement,
  restorePurchases,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../application/plusThunks';
import type { PlusProductId } from '../domain/entitlement';

export type BillingOutcome = PurchaseOutcome | RestoreOutcome;
type ActionName = 'purchase' | 'restore' | 'manage';

/** The Plus screen's store actions. One runs at a time, and the last one's outcome stays until the next. */
export function useBillingActions() {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const status = useAppSelector(selectPlusStatus);
  const [lastAction, setLastAction] = useState<{ name: ActionName; statusBefore: typeof status } | null>(
    null,
  );
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  const [runAction, isRunning] = useExclusiveAction(
    async (name: ActionName, action: () => Promise<BillingOutcome | null>) => {
      setLastAction({ name, statusBefore: status });
      setOutcome(null);
      setOutcome(await action());
    },
    () => setOutcome('unreachable'),
  );

  async function openManage() {
    await billing.openManage();
    // iOS shows its page as a sheet, so no foreground event follows a change made there.
    void dispatch(refreshEntitlement());
    return null;
  }

  const isAwaitingStore = outcome === 'pending' || outcome === 'unconfirmed';
  const hasStoreConfirmed = isAwaitingStore && status !== 'none' && status !== lastAction?.statusBefore;

  return {
    outcome: hasStoreConfirmed ? 'purchased' : outcome,
    runningAction: isRunning ? lastAction?.name : undefined,
    purchase: (productId: PlusProductId, trial: boolean) =>
      runAction('purchase', () => dispatch(purchasePlus(productId, { trial }))),
    restore: () => runAction('restore', () => dispatch(restorePurchases())),
    manage: () => runAction('manage', openManage),
  };
}

export type BillingActions = ReturnType<typeof useBillingActions>;
