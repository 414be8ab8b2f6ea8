import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { foodEntrySchema } from '../domain/foodEntry';

const recentFoodSchema = v.object({
  categoryId: v.string(),
  /** Null while the food has been logged only as a smaller portion. */
  usualPortion: v.nullable(v.pick(foodEntrySchema, ['portionGrams', 'portionLabelKey', 'portionCount'])),
});

type RecentFood = v.InferOutput<typeof recentFoodSchema>;

export const recentFoodsFormat = { schema: v.object({ foods: v.array(recentFoodSchema) }) };

/** Every food that was logged, most recent first. */
export const recentFoodsSlice = createSlice({
  name: 'recentFoods',
  initialState: { foods: [] as RecentFood[] },
  reducers: {
    recordRecentFood(state, { payload: { categoryId, usualPortion } }: PayloadAction<RecentFood>) {
      const previous = state.foods.find((food) => food.categoryId === categoryId);
      state.foods = [
        { categoryId, usualPortion: usualPortion ?? previous?.usualPortion ?? null },
        ...state.foods.filter((food) => food.categoryId !== categoryId),
      ];
    },
    /** Appends the foods that the list lacks. */
    mergeRecentFoods({ foods }, { payload }: PayloadAction<RecentFood[]>) {
      const knownIds = new Set(foods.map((food) => food.categoryId));
      foods.push(...payload.filter((food) => !knownIds.has(food.categoryId)));
    },
  },
  selectors: { selectRecentFoods: (state) => state.foods },
});

export const { recordRecentFood, mergeRecentFoods } = recentFoodsSlice.actions;
export const { selectRecentFoods } = recentFoodsSlice.selectors;
