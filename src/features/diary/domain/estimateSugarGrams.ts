interface EstimateInput {
  sugarPer100g: number;
  portionGrams: number;
  amountEatenPct: number;
}

/** More digits than any input has, and fewer than the 15 at which floating-point error appears. */
const SIGNIFICANT_DIGITS = 13;

/** Total sugar in whole grams, rounded once with halves up. */
export function estimateSugarGrams({ sugarPer100g, portionGrams, amountEatenPct }: EstimateInput): number {
  const sugarGrams = (sugarPer100g * portionGrams * amountEatenPct) / 10_000;
  // 9.2 × 375 is 3449.9999999999995 in floating point, which would round 34.5 down.
  return Math.round(Number(sugarGrams.toPrecision(SIGNIFICANT_DIGITS)));
}

/** A total adds the entries' rounded values, so that it matches the rows on screen. */
export function sumSugarGrams(entries: readonly { sugarGrams: number }[]): number {
  return entries.reduce((total, entry) => total + entry.sugarGrams, 0);
}
