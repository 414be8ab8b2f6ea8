import { getDefaultPortion, toEntryPortion } from './entryDraft';

const presets = [
  { labelKey: 'cookie', grams: 16.1 },
  { labelKey: 'pack', grams: 200 },
] as const;

test('defaults to the first preset for a food that was never logged', () => {
  expect(getDefaultPortion(presets, null)).toEqual({ kind: 'preset', labelKey: 'cookie', count: 1 });
});

test('defaults to the preset and count that were last used', () => {
  const usualPortion = { portionLabelKey: 'cookie', portionCount: 3, portionGrams: 48.3 };

  expect(getDefaultPortion(presets, usualPortion)).toEqual({ kind: 'preset', labelKey: 'cookie', count: 3 });
});

test('keeps the stored grams when the preset now has another weight', () => {
  const usualPortion = { portionLabelKey: 'pack', portionCount: 1, portionGrams: 150 };

  expect(getDefaultPortion(presets, usualPortion)).toEqual({ kind: 'typed', text: '150', unit: 'g' });
});

test('multiplies a preset by its count', () => {
  expect(toEntryPortion({ kind: 'preset', labelKey: 'cookie', count: 3 }, presets, 'en')?.portionGrams).toBe(
    48.3,
  );
});

test('returns null when the count takes portionGrams above 3000', () => {
  expect(toEntryPortion({ kind: 'preset', labelKey: 'pack', count: 16 }, presets, 'en')).toBeNull();
});
