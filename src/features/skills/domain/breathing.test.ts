import { getBreathState } from './breathing';

test.each([
  [0, 'inhale', 4],
  [3.5, 'inhale', 0.5],
  [4, 'exhale', 6],
  [9, 'exhale', 1],
  [10, 'inhale', 4],
  [57, 'exhale', 3],
])('after %d s the phase is %s with %d s remaining', (elapsedSeconds, phase, remainingSeconds) => {
  expect(getBreathState(elapsedSeconds)).toEqual({ phase, remainingSeconds });
});
