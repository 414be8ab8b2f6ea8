import { buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import { flushAsyncWork, launchStore } from '../../../../tests/support/launchStore';
import { readStoredDiary } from '../../../../tests/support/readStoredDiary';
import { LANGUAGES } from '../../../shared/i18n/languages';
import { selectPickableFoods } from '../../diary/application/recentFoodSelectors';
import { searchCategories } from '../domain/searchCategories';
import { saveCustomFoods } from './customFoodsSlice';
import { localizeCategories } from './foodSelectors';

const plumCake = {
  id: 'plum-cake',
  name: 'Zwetschgendatschi',
  kind: 'food' as const,
  sugarPer100g: 24.5,
  portionGrams: 90,
  isArchived: false,
  updatedAt: '2027-01-13T10:00:00.000Z',
};

describe.each(LANGUAGES)('the catalogue in %s', (language) => {
  const foods = localizeCategories(language);

  test('ranks each food first for its own name', () => {
    const misrankedFoods = foods.filter((food) => searchCategories(food.name, foods)[0] !== food);

    expect(misrankedFoods.map((food) => food.name)).toEqual([]);
  });

  test('still matches English words', () => {
    expect(searchCategories('doughnuts', foods)[0]?.id).toBe('doughnut');
  });
});

test.each([
  ['fr', 'the', /thé/i],
  ['fr', 'CREME', /crème/i],
  ['tr', 'cay', /çay/i],
  ['ja', 'こーら', /コーラ/],
  ['ja', 'ｺｰﾗ', /コーラ/],
  ['ru', 'мед', /м[её]д/i],
] as const)('in %s, %s finds %s', (language, query, expectedName) => {
  expect(searchCategories(query, localizeCategories(language))[0]?.name).toMatch(expectedName);
});

test.each([
  [false, ['plum-cake']],
  [true, []],
])('search for an own food with isArchived = %s finds %j', async (isArchived, expectedIds) => {
  const { store } = await launchStore();

  store.dispatch(saveCustomFoods([{ ...plumCake, isArchived }]));

  const matches = searchCategories('zwetschgendatschi', selectPickableFoods(store.getState()));
  expect(matches.filter((food) => food.groupId === 'custom').map((food) => food.id)).toEqual(expectedIds);
});

test('changing an own food leaves its past entries as they are', async () => {
  const entry = buildFoodEntry({
    categoryId: plumCake.id,
    customFoodName: plumCake.name,
    sugarPer100g: 24.5,
  });
  const { store, services } = await launchStore({ scenario: { entries: [entry] } });

  store.dispatch(saveCustomFoods([{ ...plumCake, name: 'Renamed', sugarPer100g: 1 }]));
  await flushAsyncWork();

  expect((await readStoredDiary(services)).entries).toEqual([entry]);
});
