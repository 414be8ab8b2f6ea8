import { getIntensityAt } from './intensityScale';

test.each([
  [-0.5, 1, 5],
  [0, 1, 5],
  [0.12, 1, 5],
  [0.13, 2, 4],
  [0.5, 3, 3],
  [0.75, 4, 2],
  [1, 5, 1],
  [1.5, 5, 1],
])('leftRatio %d is intensity %d, and %d in RTL', (leftRatio, expectedLtr, expectedRtl) => {
  expect(getIntensityAt(leftRatio, false)).toBe(expectedLtr);
  expect(getIntensityAt(leftRatio, true)).toBe(expectedRtl);
});
