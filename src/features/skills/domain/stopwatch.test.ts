import { getElapsedMs, startStopwatch, toggleStopwatch } from './stopwatch';

test('a running stopwatch measures the time since its start', () => {
  expect(getElapsedMs(startStopwatch(1000), 61_000)).toBe(60_000);
});

test('a paused stopwatch keeps its elapsed time', () => {
  const paused = toggleStopwatch(startStopwatch(1000), 3500);
  expect(getElapsedMs(paused, 90_000)).toBe(2500);
});

test('a resumed stopwatch excludes the pause', () => {
  const resumed = toggleStopwatch(toggleStopwatch(startStopwatch(1000), 3500), 90_000);
  expect(getElapsedMs(resumed, 91_000)).toBe(3500);
});

test('elapsed time is not negative after the clock is set back', () => {
  expect(getElapsedMs(startStopwatch(5000), 1000)).toBe(0);
});
