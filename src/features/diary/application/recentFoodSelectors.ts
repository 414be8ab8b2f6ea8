import { createSelector } from '@reduxjs/toolkit';
import { selectFoodsById } from '../../catalog/application/foodSelectors';
import { selectRecentFoods } from './recentFoodsSlice';

const MAX_RECENT_FOOD_COUNT = 12;

/** The latest foods that can still be logged, most recent first. */
export const selectLatestFoods = createSelector(
  [selectRecentFoods, selectFoodsById],
  (recentFoods, foodsById) =>
    recentFoods
      .flatMap(({ categoryId }) => foodsById.get(categoryId) ?? [])
      .filter((food) => !food.isArchived)
      .slice(0, MAX_RECENT_FOOD_COUNT),
);

/** Every food that can be logged. The latest come first, which also ranks them first among equal matches. */
export const selectPickableFoods = createSelector(
  [selectLatestFoods, selectFoodsById],
  (latestFoods, foodsById) =>
    [...new Set([...latestFoods, ...foodsById.values()])].filter((food) => !food.isArchived),
);
