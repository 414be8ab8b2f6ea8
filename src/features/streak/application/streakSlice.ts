import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { localDateSchema, timestampSchema } from '../../../shared/date/dateSchemas';
import { toLocalDate } from '../../../shared/date/localDate';
import { mergeEarliest } from '../../../shared/records/mergeEarliest';

/** Each check-in's `createdAt`, keyed by its `localDate`. */
export const checkInsSchema = v.record(localDateSchema, timestampSchema);
export type CheckIns = v.InferOutput<typeof checkInsSchema>;

export const streakFormat = { schema: v.object({ checkIns: checkInsSchema }) };

const initialState: { checkIns: CheckIns } = { checkIns: {} };

export const streakSlice = createSlice({
  name: 'streak',
  initialState,
  reducers: {
    recordCheckIn: {
      prepare: () => ({
        payload: { localDate: toLocalDate(new Date()), createdAt: new Date().toISOString() },
      }),
      reducer(state, { payload }: PayloadAction<{ localDate: string; createdAt: string }>) {
        state.checkIns[payload.localDate] ??= payload.createdAt;
      },
    },
    mergeCheckIns(state, { payload }: PayloadAction<CheckIns>) {
      state.checkIns = mergeEarliest(state.checkIns, payload);
    },
  },
  selectors: {
    selectCheckIns: (state) => state.checkIns,
    selectIsCheckedInOn: (state, localDate: string) => localDate in state.checkIns,
  },
});

export const { recordCheckIn, mergeCheckIns } = streakSlice.actions;
export const { selectCheckIns, selectIsCheckedInOn } = streakSlice.selectors;
