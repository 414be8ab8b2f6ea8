import { parseCustomFoodInput, toCustomFoodInput, type CustomFoodInput } from './customFoodInput';

function parseInput(overrides: Partial<CustomFoodInput>) {
  const validInput = { ...toCustomFoodInput(undefined, 'Plum cake'), sugarText: '24,5', portionText: '90' };
  return parseCustomFoodInput({ ...validInput, ...overrides }, 'en');
}

test('reads sugars per 100 g', () => {
  expect(parseInput({}).values).toEqual({
    name: 'Plum cake',
    kind: 'food',
    sugarPer100g: 24.5,
    portionGrams: 90,
  });
});

test('converts sugars per serving to sugars per 100 g', () => {
  expect(
    parseInput({ basis: 'perServing', servingText: '355 ml', sugarText: '39 g' }).values?.sugarPer100g,
  ).toBe(10.99);
});

test('uses the serving as the usual portion when that is left empty', () => {
  expect(parseInput({ basis: 'perServing', servingText: '45', portionText: '' }).values?.portionGrams).toBe(
    45,
  );
});

test('accepts a food without sugar', () => {
  expect(parseInput({ sugarText: '0' }).values?.sugarPer100g).toBe(0);
});

test('removes surplus white space from the name', () => {
  expect(parseInput({ name: '  Plum \n cake ' }).values?.name).toBe('Plum cake');
});

test.each([
  ['name', { name: '  ' }],
  ['sugar', { sugarText: '' }],
  ['sugar', { sugarText: '101' }],
  ['sugar', { basis: 'perServing', servingText: '30', sugarText: '31' }],
  ['serving', { basis: 'perServing', servingText: '0' }],
  ['portion', { portionText: '3001' }],
] as const)('rejects the %s field for %j', (field, overrides) => {
  expect(parseInput(overrides)).toMatchObject({ values: null, invalidFields: { [field]: true } });
});
