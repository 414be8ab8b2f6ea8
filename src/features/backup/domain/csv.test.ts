import { escapeNumericText, formatCsvRows, getCsvDialect } from './csv';

test.each([
  ['en-US', 'Cola,10.6\r\n'],
  ['ja-JP', 'Cola,10.6\r\n'],
  ['es-MX', 'Cola,10.6\r\n'],
  ['de-DE', 'Cola;10,6\r\n'],
  ['pt-BR', 'Cola;10,6\r\n'],
  ['ru-RU', 'Cola;10,6\r\n'],
  ['de-CH', 'Cola;10.6\r\n'],
  ['ar-SA', 'Cola;10.6\r\n'],
])('uses the separators of %s', (languageTag, expected) => {
  expect(formatCsvRows([['Cola', 10.6]], getCsvDialect(languageTag))).toBe(expected);
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['=1+1\nsecond line', `"'=1+1\nsecond line"`],
  [' +49 call', `"' +49 call"`],
  ['- a list', `"'- a list"`],
  ['@home', `"'@home"`],
  ['＝1', `"'＝1"`],
  ['a "treat", 甘い', '"a ""treat"", 甘い"'],
])('writes %j as text', (text, expected) => {
  expect(formatCsvRows([[text]], getCsvDialect('en-US'))).toBe(`${expected}\r\n`);
});

test.each([
  ['1/2', "'1/2"],
  ['007', "'007"],
  ['2 slices', '2 slices'],
])('escapeNumericText(%j) is %j', (text, expected) => {
  expect(escapeNumericText(text)).toBe(expected);
});
