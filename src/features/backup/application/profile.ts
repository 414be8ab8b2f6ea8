import * as v from 'valibot';
import type { AppThunk, RootState } from '../../../app/store/storeTypes';
import {
  earnedBadgesSchema,
  mergeEarnedBadges,
  selectEarnedBadges,
} from '../../badges/application/badgesSlice';
import { saveCustomFoods, selectCustomFoods } from '../../catalog/application/customFoodsSlice';
import { customFoodSchema } from '../../catalog/domain/customFood';
import {
  mergeRecentFoods,
  recentFoodsFormat,
  selectRecentFoods,
} from '../../diary/application/recentFoodsSlice';
import { mergeSkillProgress, selectSkillProgress } from '../../skills/application/skillsSlice';
import { skillProgressSchema } from '../../skills/domain/skillProgress';
import { checkInsSchema, mergeCheckIns, selectCheckIns } from '../../streak/application/streakSlice';
import { isNewerRecord } from '../domain/planMonthMerge';

/** The records that belong to no month. Settings and the entitlement are deliberately absent. */
export const profileSchema = v.object({
  earnedBadges: earnedBadgesSchema,
  checkIns: checkInsSchema,
  skillProgress: skillProgressSchema,
  customFoods: v.array(customFoodSchema),
  recentFoods: recentFoodsFormat.schema.entries.foods,
});

export type Profile = v.InferOutput<typeof profileSchema>;

export function getProfile(state: RootState): Profile {
  return {
    earnedBadges: selectEarnedBadges(state),
    checkIns: selectCheckIns(state),
    skillProgress: selectSkillProgress(state),
    customFoods: selectCustomFoods(state),
    recentFoods: selectRecentFoods(state),
  };
}

export function mergeProfile(profile: Profile): AppThunk {
  return (dispatch, getState) => {
    // Badges come first, or the other records would earn and celebrate them again.
    dispatch(mergeEarnedBadges(profile.earnedBadges));
    dispatch(mergeCheckIns(profile.checkIns));
    dispatch(mergeSkillProgress(profile.skillProgress));
    const storedFoods = new Map(selectCustomFoods(getState()).map((food) => [food.id, food]));
    dispatch(
      saveCustomFoods(profile.customFoods.filter((food) => isNewerRecord(food, storedFoods.get(food.id)))),
    );
    dispatch(mergeRecentFoods(profile.recentFoods));
  };
}
