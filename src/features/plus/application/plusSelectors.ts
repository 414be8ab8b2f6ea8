import type { RootState } from '../../../app/store/storeTypes';
import { selectCurrentTimestamp } from '../../../shared/date/clockSlice';
import { hasPlusAccess } from '../domain/entitlement';
import { selectEntitlement } from './plusSlice';

export function selectHasPlus(state: RootState): boolean {
  return hasPlusAccess(selectEntitlement(state), new Date(selectCurrentTimestamp(state)));
}
