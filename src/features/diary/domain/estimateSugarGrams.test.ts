import fc from 'fast-check';
import { estimateSugarGrams, sumSugarGrams } from './estimateSugarGrams';

test.each([
  [10.6, 330, 50, 17],
  [10.6, 330, 100, 35],
  [9.2, 375, 100, 35],
  [0, 500, 100, 0],
  [100, 3000, 100, 3000],
  [49.9, 1, 100, 0],
])(
  'estimates %s g per 100 g of %s g at %s %% as %s g',
  (sugarPer100g, portionGrams, amountEatenPct, expected) => {
    expect(estimateSugarGrams({ sugarPer100g, portionGrams, amountEatenPct })).toBe(expected);
  },
);

test('equals exact integer arithmetic rounded half up', () => {
  const sugarTenths = fc.integer({ min: 0, max: 1000 });
  const portionTenths = fc.integer({ min: 10, max: 30_000 });
  fc.assert(
    fc.property(
      sugarTenths,
      portionTenths,
      fc.constantFrom(25, 50, 75, 100),
      (sugar, portion, amountEatenPct) => {
        const expected = Number((BigInt(sugar * portion * amountEatenPct) + 500_000n) / 1_000_000n);
        return (
          estimateSugarGrams({ sugarPer100g: sugar / 10, portionGrams: portion / 10, amountEatenPct }) ===
          expected
        );
      },
    ),
    { seed: 1, numRuns: 20_000 },
  );
});

test('a total is the sum of the rounded values', () => {
  expect(sumSugarGrams([{ sugarGrams: 17 }, { sugarGrams: 17 }])).toBe(34);
});
