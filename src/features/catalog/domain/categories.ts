import categoryRows from '../data/categories.json';
import type { FoodCategory, FoodGroupId } from './foodCategory';

/**
 * Ordered by group, most common foods first. TypeScript widens JSON strings to `string`, so the union
 * fields need an assertion; categories.test.ts validates them, which keeps that work out of app launch.
 */
export const CATEGORIES = categoryRows as readonly FoodCategory[];

/** Group ids in display order. */
export const FOOD_GROUP_IDS: readonly FoodGroupId[] = [
  ...new Set(CATEGORIES.map((category) => category.groupId)),
];

const categoriesById = new Map(CATEGORIES.map((category) => [category.id, category]));

export function findCategory(id: string): FoodCategory | undefined {
  return categoriesById.get(id);
}
