import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { localDateSchema, TIMESTAMP_REGEX, timestampSchema } from '../../../shared/date/dateSchemas';
import { toLocalDate } from '../../../shared/date/localDate';
import { createTimestamp } from '../../../shared/date/timestamp';
import { mergeEarliest } from '../../../shared/records/mergeEarliest';

/** Each check-in's `createdAt`, keyed by its `localDate`. */
export const checkInsSchema = v.record(localDateSchema, timestampSchema);
export type CheckIns = v.InferOutput<typeof checkInsSchema>;

/** The rules of `checkInsSchema` without its allocations, which took half of a launch with ten years of check-ins. */
function isCheckIns(value: unknown): boolean {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return false;
  return (
    Object.keys(value).every((localDate) => v.ISO_DATE_REGEX.test(localDate)) &&
    Object.values(value).every(
      (createdAt) => typeof createdAt === 'string' && TIMESTAMP_REGEX.test(createdAt),
    )
  );
}

export const streakFormat = { schema: v.object({ checkIns: v.custom<CheckIns>(isCheckIns) }) };

const initialState: { checkIns: CheckIns } = { checkIns: {} };

export const streakSlice = createSlice({
  name: 'streak',
  initialState,
  reducers: {
    recordCheckIn: {
      prepare: () => ({
        payload: { localDate: toLocalDate(new Date()), createdAt: createTimestamp() },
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
