import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { timestampSchema } from '../../../shared/date/dateSchemas';
import { mergeEarliest } from '../../../shared/records/mergeEarliest';

/** Each earned badge's `earnedAt`, keyed by its `badgeId`. */
export const earnedBadgesSchema = v.record(v.string(), timestampSchema);
export type EarnedBadges = v.InferOutput<typeof earnedBadgesSchema>;

export const badgesFormat = {
  schema: v.object({ earnedBadges: earnedBadgesSchema, uncelebratedIds: v.array(v.string()) }),
};

const initialState: v.InferOutput<typeof badgesFormat.schema> = { earnedBadges: {}, uncelebratedIds: [] };

export const badgesSlice = createSlice({
  name: 'badges',
  initialState,
  reducers: {
    mergeEarnedBadges(state, { payload }: PayloadAction<EarnedBadges>) {
      state.earnedBadges = mergeEarliest(state.earnedBadges, payload);
    },
  },
  selectors: { selectEarnedBadges: (state) => state.earnedBadges },
});

export const { mergeEarnedBadges } = badgesSlice.actions;
export const { selectEarnedBadges } = badgesSlice.selectors;
