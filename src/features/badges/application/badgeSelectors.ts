import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../../app/store/storeTypes';
import { selectSkillProgress } from '../../skills/application/skillsSlice';
import { BADGES, type Criterion } from '../domain/badges';
import { selectEarnedBadges } from './badgesSlice';

export const selectLockedBadges = createSelector([selectEarnedBadges], (earnedBadges) =>
  BADGES.filter((badge) => !(badge.id in earnedBadges)),
);

/** Lets callers skip measuring what no locked badge needs. */
export function selectHasLockedCriterion(state: RootState, type: Criterion['type']): boolean {
  return selectLockedBadges(state).some((badge) => badge.criterion.type === type);
}

/** The count of resolved cravings beyond which no locked badge needs more. */
export function selectRequiredCravingCount(state: RootState): number {
  const counts = selectLockedBadges(state).map(({ criterion }) =>
    criterion.type === 'resolvedCravings' ? criterion.count : 0,
  );
  return Math.max(0, ...counts);
}

export const selectPractisedSkillIds = createSelector([selectSkillProgress], (progress) =>
  Object.keys(progress),
);
