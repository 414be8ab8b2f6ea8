import type { RootState } from '../../../app/store/storeTypes';
import { selectCurrentTimestamp } from '../../../shared/date/clockSlice';
import { hasPlusAccess, type Entitlement } from '../domain/entitlement';
import { selectEntitlement } from './plusSlice';

export function selectHasPlus(state: RootState): boolean {
  return hasPlusAccess(selectEntitlement(state), new Date(selectCurrentTimestamp(state)));
}

export function selectPlusStatus(state: RootState): Entitlement['tier'] | 'trial' {
  if (!selectHasPlus(state)) return 'none';
  const { tier, inTrial } = selectEntitlement(state);
  return inTrial ? 'trial' : tier;
}
