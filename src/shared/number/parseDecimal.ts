const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const DIRECTION_MARKS = /[\u200E\u200F\u061C\u202A-\u202E\u2066-\u2069]/g;
const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2})([ .,'’])(\d{3})(?:([.,])(\d+))?$/;

/** The gram's symbols and names in the app's languages. */
export const GRAM_SUFFIX =
  /(g|gr|grams?|gramm|grammes?|grammi|gramos?|gramas?|г|гр|грамм(?:а|ов)?|غ|غم|جم|ج|غرام|جرام|グラム|그램|克|公克)\.?$/;

function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(DIRECTION_MARKS, '')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066B。]/g, '.')
    .replace(/[\u066C\u060C、]/g, ',')
    .toLowerCase()
    .trim();
}

function getDecimalSeparator(locale: string): string {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/**
 * Reads a non-negative number as people type it: either decimal separator, any digits, an optional `unitSuffix`.
 * Returns null for anything else, and for `1.000` where `locale` leaves it unclear whether that is 1 or 1000.
 */
export function parseDecimal(text: string, locale: string, unitSuffix: RegExp): number | null {
  const numberText = normalizeNumberText(text).replace(unitSuffix, '').trim();
  const groupedMatch = GROUPED_NUMBER.exec(numberText);
  if (!groupedMatch) return PLAIN_NUMBER.test(numberText) ? Number(numberText.replace(',', '.')) : null;

  const [, thousands, groupSeparator, units, decimalSeparator = getDecimalSeparator(locale), fraction = '0'] =
    groupedMatch;
  return groupSeparator === decimalSeparator ? null : Number(`${thousands}${units}.${fraction}`);
}
