import * as v from 'valibot';

import foodGroupNames from '../../../shared/i18n/locales/en/foodGroups.json';
import englishFoods from '../../../shared/i18n/locales/en/foods.json';
import portionLabels from '../../../shared/i18n/locales/en/portions.json';
import { CATEGORIES, findCategory, FOOD_GROUP_IDS } from './categories';

const portionPresetSchema = v.strictObject({
  labelKey: v.picklist(Object.keys(portionLabels)),
  grams: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(3000)),
});

const categorySchema = v.strictObject({
  id: v.pipe(v.string(), v.regex(/^[a-z]+(-[a-z]+)*$/)),
  nameKey: v.string(),
  groupId: v.picklist(Object.keys(foodGroupNames)),
  isGeneric: v.boolean(),
  kind: v.picklist(['food', 'drink']),
  sugarPer100g: v.pipe(
    v.number(),
    v.minValue(0),
    v.maxValue(100),
    v.check((grams) => Number(grams.toFixed(1)) === grams, 'sugarPer100g must have at most one decimal'),
  ),
  portionPresets: v.pipe(v.array(portionPresetSchema), v.minLength(2), v.maxLength(5)),
  imageKey: v.string(),
  source: v.strictObject({
    dataset: v.picklist(['FNDDS', 'SR28', 'SWISS5.3', 'MEXT2023']),
    id: v.pipe(v.string(), v.digits()),
  }),
});

function findDuplicates(values: readonly string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('CATEGORIES', () => {
  test('has at least 220 categories', () => {
    expect(CATEGORIES.length).toBeGreaterThanOrEqual(220);
  });

  test('conforms to the FoodCategory schema', () => {
    const { issues = [] } = v.safeParse(v.array(categorySchema), CATEGORIES);

    expect(issues.map((issue) => `${String(v.getDotPath(issue))}: ${issue.message}`)).toEqual([]);
  });

  test('has unique ids', () => {
    expect(findDuplicates(CATEGORIES.map(({ id }) => id))).toEqual([]);
  });

  test('derives every nameKey from the id', () => {
    expect(CATEGORIES.filter(({ id, nameKey }) => nameKey !== `foods:${id}.name`)).toEqual([]);
  });

  test('has unique preset labels within each category', () => {
    const invalidCategories = CATEGORIES.filter(
      ({ portionPresets }) => findDuplicates(portionPresets.map(({ labelKey }) => labelKey)).length > 0,
    );

    expect(invalidCategories).toEqual([]);
  });

  test('has exactly one generic category per group', () => {
    const genericGroupIds = CATEGORIES.filter(({ isGeneric }) => isGeneric).map(({ groupId }) => groupId);

    expect(genericGroupIds).toEqual(FOOD_GROUP_IDS);
  });
});

describe('English text', () => {
  test('names exactly the categories', () => {
    expect(Object.keys(englishFoods).sort()).toEqual(CATEGORIES.map(({ id }) => id).sort());
  });

  test('has unique category names', () => {
    expect(findDuplicates(Object.values(englishFoods).map(({ name }) => name))).toEqual([]);
  });

  test('names exactly the groups', () => {
    expect(Object.keys(foodGroupNames)).toEqual(FOOD_GROUP_IDS);
  });

  test('has no unused portion label', () => {
    const labelKeys = CATEGORIES.flatMap(({ portionPresets }) =>
      portionPresets.map(({ labelKey }) => labelKey),
    );

    expect(new Set(labelKeys)).toEqual(new Set(Object.keys(portionLabels)));
  });
});

describe('findCategory', () => {
  test('returns cola with 10.6 g of sugar per 100 g', () => {
    expect(findCategory('cola')).toMatchObject({ kind: 'drink', sugarPer100g: 10.6 });
  });

  test('returns cola with a 330 g can as its default portion', () => {
    expect(findCategory('cola')?.portionPresets[0]).toEqual({ labelKey: 'can', grams: 330 });
  });

  test('returns undefined for an unknown id', () => {
    expect(findCategory('unknown')).toBeUndefined();
  });
});
