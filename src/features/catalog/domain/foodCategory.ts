import type foodGroupNames from '../../../shared/i18n/locales/en/foodGroups.json';
import type portionLabels from '../../../shared/i18n/locales/en/portions.json';

export type FoodGroupId = keyof typeof foodGroupNames;
export type PortionLabelKey = keyof typeof portionLabels;
export type FoodKind = 'food' | 'drink';

export interface PortionPreset {
  labelKey: PortionLabelKey;
  grams: number;
}

export interface FoodCategory {
  id: string;
  /** Translation key of the form `foods:<id>.name`. */
  nameKey: string;
  groupId: FoodGroupId;
  /** True for the one category per group that represents the group's unlisted foods. */
  isGeneric: boolean;
  kind: FoodKind;
  /** Total sugars in grams, including naturally occurring sugars. */
  sugarPer100g: number;
  /** The first preset is the most typical portion and the default. */
  portionPresets: readonly PortionPreset[];
  imageKey: string;
  /** The food composition table row that `sugarPer100g` comes from. */
  source: { dataset: string; id: string };
}
