import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { entitlementSchema, NO_ENTITLEMENT, type Entitlement } from '../domain/entitlement';

export const plusFormat = { schema: v.object({ entitlement: entitlementSchema }) };

export const plusSlice = createSlice({
  name: 'plus',
  initialState: { entitlement: NO_ENTITLEMENT },
  reducers: {
    setEntitlement(state, { payload }: PayloadAction<Entitlement>) {
      state.entitlement = payload;
    },
  },
  selectors: { selectEntitlement: (state) => state.entitlement },
});

export const { setEntitlement } = plusSlice.actions;
export const { selectEntitlement } = plusSlice.selectors;
