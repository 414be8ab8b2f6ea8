import type { CoreServices } from '../src/app/Services';
import { plusFormat, plusSlice } from '../src/features/plus/application/plusSlice';
import { getSliceKey } from '../src/shared/storage/loadPersistedReducer';
import { decodeValue } from '../src/shared/storage/storedFormat';
import type { FakeBillingService } from './FakeBillingService';

/** The fake store lives in memory. This gives it the app's cached tier, so that a reload does not end Plus. */
export async function restoreFakePurchase({
  storage,
  billing,
}: CoreServices & { billing: FakeBillingService }) {
  const text = await storage.getItem(getSliceKey(plusSlice.name));
  if (text === null) return;
  const { tier, inTrial } = decodeValue(plusFormat, text).entitlement;
  billing.setTier(tier, { inTrial });
}
