import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../../app/store/storeTypes';
import { selectHasPlus } from '../../plus/application/plusSelectors';
import type { Skill } from '../domain/skills';
import { getSkillStatus, listUnlockedSkills, type SkillStatus } from '../domain/skillStatus';
import { selectSkillProgress } from './skillsSlice';

const selectSkillAccess = createSelector([selectSkillProgress, selectHasPlus], (progress, hasPlus) => ({
  progress,
  hasPlus,
}));

export const selectUnlockedSkills = createSelector([selectSkillAccess], listUnlockedSkills);

export function selectSkillStatus(state: RootState, skill: Skill): SkillStatus {
  return getSkillStatus(skill, selectSkillAccess(state));
}

export function selectPractisedCount(state: RootState, skill: Skill): number {
  return selectSkillProgress(state)[skill.id]?.practisedCount ?? 0;
}
