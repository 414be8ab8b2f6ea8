import { createSelector } from '@reduxjs/toolkit';
import type { Language } from '../../../shared/i18n/languages';
import { loadResources } from '../../../shared/i18n/loadResources';
import { selectLanguage } from '../../preferences/application/languageSelectors';
import { CATEGORIES } from '../domain/categories';
import { toFood, type Food } from '../domain/food';
import { selectCustomFoods } from './customFoodsSlice';

type FoodNames = Record<string, { name: string; aliases: string[] } | undefined>;

/** Reads the resource directly: 279 calls of `t` would cost more than the rest of Today's first render. */
function loadFoodNames(language: Language): FoodNames {
  return (loadResources(language).foods ?? {}) as FoodNames;
}

/** The catalogue in `language`. English names and aliases match in every language. */
export function localizeCategories(language: Language): Food[] {
  const englishNames = loadFoodNames('en');
  const localNames = loadFoodNames(language);
  return CATEGORIES.map((category) => {
    const english = englishNames[category.id] ?? { name: category.id, aliases: [] };
    const local = localNames[category.id] ?? english;
    const aliases = local === english ? local.aliases : [...local.aliases, english.name, ...english.aliases];
    return { ...category, name: local.name, aliases, isArchived: false };
  });
}

const selectBundledFoods = createSelector([selectLanguage], localizeCategories);

/** Every food by id, archived ones included: the user's own first, then the catalogue in its order. */
export const selectFoodsById = createSelector(
  [selectCustomFoods, selectBundledFoods],
  (customFoods, bundledFoods) =>
    new Map([...customFoods.map(toFood), ...bundledFoods].map((food) => [food.id, food])),
);
