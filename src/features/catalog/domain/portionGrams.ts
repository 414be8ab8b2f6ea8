import * as v from 'valibot';
import { GRAM_SUFFIX, parseDecimal } from '../../../shared/number/parseDecimal';

const MIN_PORTION_GRAMS = 1;
export const MAX_PORTION_GRAMS = 3000;

export const portionGramsSchema = v.pipe(
  v.number(),
  v.minValue(MIN_PORTION_GRAMS),
  v.maxValue(MAX_PORTION_GRAMS),
);

/** A fluid ounce counts as 29.57 g, the weight of water. */
const OUNCE_UNITS = {
  oz: { grams: 28.3495, suffix: /(oz|ounces?)\.?$/ },
  flOz: { grams: 29.5735, suffix: /(fl\.? ?)?(oz|ounces?)\.?$/ },
};

export type PortionUnit = 'g' | keyof typeof OUNCE_UNITS;

export function isPortionInRange(grams: number | null): grams is number {
  return v.is(portionGramsSchema, grams);
}

/** Typed grams from 1 to 3000, or null. */
export function parsePortionGrams(text: string, locale: string): number | null {
  const grams = parseDecimal(text, locale, GRAM_SUFFIX);
  return isPortionInRange(grams) ? grams : null;
}

/** A portion typed in `unit`, as grams from 1 to 3000, or null. Ounces are rounded to 0.1 g. */
export function parsePortion(text: string, unit: PortionUnit, locale: string): number | null {
  if (unit === 'g') return parsePortionGrams(text, locale);
  const ounces = parseDecimal(text, locale, OUNCE_UNITS[unit].suffix) ?? 0;
  const grams = Math.round(ounces * OUNCE_UNITS[unit].grams * 10) / 10;
  return isPortionInRange(grams) ? grams : null;
}

/** The allowed range in `unit`, rounded inwards. */
export function getPortionRange(unit: PortionUnit): { min: number; max: number } {
  const unitGrams = unit === 'g' ? 1 : OUNCE_UNITS[unit].grams;
  return {
    min: Math.ceil((MIN_PORTION_GRAMS / unitGrams) * 10) / 10,
    max: Math.floor(MAX_PORTION_GRAMS / unitGrams),
  };
}
