import { unparse } from 'papaparse';

export type CsvRow = (string | number | null)[];

interface CsvDialect {
  delimiter: ',' | ';';
  decimalSeparator: '.' | ',';
}

export const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/** papaparse's default pattern misses a formula that contains a line break. */
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;
const NUMBER_OR_DATE = /^\s*\d[\d\s.,:/%e-]*$/i;
/** Their list separator is a semicolon although their decimal separator is no comma. */
const SEMICOLON_LOCALES = /^ar\b|-(CH|LI)\b/;

/** Excel splits columns at the region's list separator. A `sep=` line would make it ignore the byte-order mark. */
export function getCsvDialect(languageTag: string): CsvDialect {
  const hasDecimalComma = new Intl.NumberFormat(languageTag).format(0.5).includes(',');
  return {
    delimiter: hasDecimalComma || SEMICOLON_LOCALES.test(languageTag) ? ';' : ',',
    decimalSeparator: hasDecimalComma ? ',' : '.',
  };
}

/** Keeps a spreadsheet from converting the user's text, such as "1/2" or "007", to a date or a number. */
export function escapeNumericText(text: string): string {
  return NUMBER_OR_DATE.test(text) ? `'${text}` : text;
}

/** Each row ends with CRLF, so results can be concatenated. */
export function formatCsvRows(rows: readonly CsvRow[], { delimiter, decimalSeparator }: CsvDialect): string {
  if (rows.length === 0) return '';
  const cells = rows.map((row) =>
    row.map((cell) => (typeof cell === 'number' ? String(cell).replace('.', decimalSeparator) : cell)),
  );
  return unparse(cells, { delimiter, newline: LINE_END, escapeFormulae: FORMULA_START }) + LINE_END;
}
