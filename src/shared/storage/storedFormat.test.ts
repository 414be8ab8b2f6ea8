import * as v from 'valibot';
import { ValueTooLargeError } from './storageErrors';
import { decodeValue, encodeValue } from './storedFormat';

const textFormat = { schema: v.string() };

test('decodes what it encoded', () => {
  expect(decodeValue(textFormat, encodeValue(textFormat, '🍩\nمرحبا'))).toBe('🍩\nمرحبا');
});

test('pads a value beyond the 1,024 characters that iOS keeps in its manifest', () => {
  expect(encodeValue(textFormat, '').length).toBeGreaterThan(1024);
});

test('measures the size limit in UTF-8 bytes', () => {
  expect(() => encodeValue(textFormat, 'あ'.repeat(700_000))).toThrow(ValueTooLargeError);
});

test.each([
  [1, 'data>2>3'],
  [2, 'data>3'],
  [3, 'data'],
])('applies the later migrations to version %s', (version, expected) => {
  const migrations = [2, 3].map((target) => (data: unknown) => `${String(data)}>${target}`);

  expect(decodeValue({ ...textFormat, migrations }, JSON.stringify({ version, data: 'data' }))).toBe(
    expected,
  );
});

test.each(['', '{"version":1,"da', '{"version":2,"data":"newer"}', '{"version":1,"data":7}', '"text"'])(
  'throws for %j',
  (text) => {
    expect(() => decodeValue(textFormat, text)).toThrow();
  },
);
