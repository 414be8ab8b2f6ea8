import { GRAM_SUFFIX, parseDecimal } from '../../../shared/number/parseDecimal';
import type { CustomFood } from './customFood';
import { parsePortionGrams } from './portionGrams';

export const MAX_NAME_LENGTH = 60;

/** A food as it is typed from its label. */
export interface CustomFoodInput {
  name: string;
  kind: CustomFood['kind'];
  basis: 'per100g' | 'perServing';
  servingText: string;
  sugarText: string;
  portionText: string;
}

type CustomFoodValues = Pick<CustomFood, 'name' | 'kind' | 'sugarPer100g' | 'portionGrams'>;

/** Drink labels give millilitres, which count as grams. */
const MILLILITRE_SUFFIX = /(ml|мл|مل|毫升)\.?\s*$/i;

export function toCustomFoodInput(food: CustomFood | undefined, name = ''): CustomFoodInput {
  return {
    name: food?.name ?? name,
    kind: food?.kind ?? 'food',
    basis: 'per100g',
    servingText: '',
    sugarText: food ? String(food.sugarPer100g) : '',
    portionText: food ? String(food.portionGrams) : '',
  };
}

function parseLabelGrams(text: string, locale: string): number | null {
  return parsePortionGrams(text.replace(MILLILITRE_SUFFIX, ''), locale);
}

/** The food's values if every field is valid, and which fields are not. */
export function parseCustomFoodInput(input: CustomFoodInput, locale: string) {
  const name = input.name.trim().replace(/\s+/g, ' ');
  const basisGrams = input.basis === 'per100g' ? 100 : parseLabelGrams(input.servingText, locale);
  const sugarGrams = parseDecimal(input.sugarText, locale, GRAM_SUFFIX);
  // The label's serving is the usual portion unless the user gives another.
  const usesServing = input.basis === 'perServing' && input.portionText.trim() === '';
  const portionGrams = usesServing ? basisGrams : parseLabelGrams(input.portionText, locale);

  const invalidFields = {
    name: name === '',
    serving: basisGrams === null,
    sugar: sugarGrams === null || sugarGrams > (basisGrams ?? Infinity),
    portion: !usesServing && portionGrams === null,
  };
  const values: CustomFoodValues | null =
    invalidFields.name ||
    invalidFields.sugar ||
    sugarGrams === null ||
    basisGrams === null ||
    portionGrams === null
      ? null
      : {
          name,
          kind: input.kind,
          sugarPer100g: Math.round((sugarGrams / basisGrams) * 10_000) / 100,
          portionGrams,
        };
  return { values, invalidFields, maxSugarGrams: basisGrams ?? 100 };
}
