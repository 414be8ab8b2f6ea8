import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { entitlementSchema, NO_ENTITLEMENT, type Entitlement } from '../domain/entitlement';
import type { StoreEntitlement } from './BillingService';

export const plusFormat = {
  schema: v.object({
    entitlement: entitlementSchema,
    hasRenewingSubscription: v.boolean(),
    /** Tells an expired membership from one that never began. */
    hasEverHadPlus: v.boolean(),
  }),
};

export const plusSlice = createSlice({
  name: 'plus',
  initialState: { entitlement: NO_ENTITLEMENT, hasRenewingSubscription: false, hasEverHadPlus: false },
  reducers: {
    setEntitlement(state, { payload }: PayloadAction<Entitlement & Partial<StoreEntitlement>>) {
      const { hasRenewingSubscription = false, ...entitlement } = payload;
      Object.assign(state.entitlement, entitlement);
      state.hasRenewingSubscription = hasRenewingSubscription;
      state.hasEverHadPlus ||= entitlement.tier !== 'none';
    },
  },
  selectors: {
    selectEntitlement: (state) => state.entitlement,
    selectHasRenewingSubscription: (state) => state.hasRenewingSubscription,
    selectHasEverHadPlus: (state) => state.hasEverHadPlus,
  },
});

export const { setEntitlement } = plusSlice.actions;
export const { selectEntitlement, selectHasRenewingSubscription, selectHasEverHadPlus } = plusSlice.selectors;
