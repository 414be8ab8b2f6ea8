import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { upsertRecords } from '../../../shared/records/upsertRecords';
import { customFoodSchema, type CustomFood } from '../domain/customFood';

export const customFoodsFormat = { schema: v.object({ foods: v.array(customFoodSchema) }) };

export const customFoodsSlice = createSlice({
  name: 'customFoods',
  initialState: { foods: [] as CustomFood[] },
  reducers: {
    saveCustomFoods(state, { payload }: PayloadAction<CustomFood[]>) {
      state.foods = upsertRecords(state.foods, payload);
    },
  },
  selectors: { selectCustomFoods: (state) => state.foods },
});

export const { saveCustomFoods } = customFoodsSlice.actions;
export const { selectCustomFoods } = customFoodsSlice.selectors;
