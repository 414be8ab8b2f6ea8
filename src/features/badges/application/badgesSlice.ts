import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { timestampSchema } from '../../../shared/date/dateSchemas';
import { createTimestamp } from '../../../shared/date/timestamp';
import { mergeEarliest } from '../../../shared/records/mergeEarliest';

/** Each earned badge's `earnedAt`, keyed by its `badgeId`. */
export const earnedBadgesSchema = v.record(v.string(), timestampSchema);
type EarnedBadges = v.InferOutput<typeof earnedBadgesSchema>;

export const badgesFormat = {
  schema: v.object({ earnedBadges: earnedBadgesSchema, uncelebratedIds: v.array(v.string()) }),
};

const initialState: v.InferOutput<typeof badgesFormat.schema> = { earnedBadges: {}, uncelebratedIds: [] };

export const badgesSlice = createSlice({
  name: 'badges',
  initialState,
  reducers: {
    earnBadges: {
      prepare: (badgeIds: string[]) => ({ payload: { badgeIds, earnedAt: createTimestamp() } }),
      reducer(state, { payload }: PayloadAction<{ badgeIds: string[]; earnedAt: string }>) {
        for (const badgeId of payload.badgeIds) state.earnedBadges[badgeId] = payload.earnedAt;
        state.uncelebratedIds.push(...payload.badgeIds);
      },
    },
    markCelebrated(state, { payload: badgeIds }: PayloadAction<readonly string[]>) {
      state.uncelebratedIds = state.uncelebratedIds.filter((badgeId) => !badgeIds.includes(badgeId));
    },
    /** Restored badges are not celebrated again. */
    mergeEarnedBadges(state, { payload }: PayloadAction<EarnedBadges>) {
      state.earnedBadges = mergeEarliest(state.earnedBadges, payload);
    },
  },
  selectors: {
    selectEarnedBadges: (state) => state.earnedBadges,
    selectUncelebratedIds: (state) => state.uncelebratedIds,
  },
});

export const { earnBadges, markCelebrated, mergeEarnedBadges } = badgesSlice.actions;
export const { selectEarnedBadges, selectUncelebratedIds } = badgesSlice.selectors;
