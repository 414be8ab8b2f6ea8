import { toStorageSize } from './storageSize';

test.each([
  [0, 0, 'megabytes'],
  [1, 0.1, 'megabytes'],
  [12_300_000, 12.3, 'megabytes'],
  [999_999_999, 1, 'gigabytes'],
  [2_500_000_000, 2.5, 'gigabytes'],
])('converts %d bytes to %d %s', (byteCount, value, unit) => {
  expect(toStorageSize(byteCount)).toEqual({ value, unit });
});
