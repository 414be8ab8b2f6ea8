import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { createTimestamp } from '../../../shared/date/timestamp';
import { skillProgressSchema, type SkillProgress } from '../domain/skillProgress';

export const skillsFormat = { schema: v.object({ progress: skillProgressSchema }) };

const initialState: { progress: SkillProgress } = { progress: {} };

export const skillsSlice = createSlice({
  name: 'skills',
  initialState,
  reducers: {
    recordPractice: {
      prepare: (skillId: string) => ({ payload: { skillId, practisedAt: createTimestamp() } }),
      reducer({ progress }, { payload }: PayloadAction<{ skillId: string; practisedAt: string }>) {
        const previous = progress[payload.skillId] ?? {
          practisedCount: 0,
          firstPractisedAt: payload.practisedAt,
        };
        progress[payload.skillId] = { ...previous, practisedCount: previous.practisedCount + 1 };
      },
    },
    mergeSkillProgress({ progress }, { payload }: PayloadAction<SkillProgress>) {
      for (const [skillId, incoming] of Object.entries(payload)) {
        const existing = progress[skillId] ?? incoming;
        const earlier = existing.firstPractisedAt < incoming.firstPractisedAt ? existing : incoming;
        progress[skillId] = {
          ...earlier,
          practisedCount: Math.max(existing.practisedCount, incoming.practisedCount),
        };
      }
    },
  },
  selectors: { selectSkillProgress: (state) => state.progress },
});

export const { recordPractice, mergeSkillProgress } = skillsSlice.actions;
export const { selectSkillProgress } = skillsSlice.selectors;
