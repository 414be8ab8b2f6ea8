/** Elapsed time derives from timestamps, because JavaScript timers do not fire in the background. */
export interface Stopwatch {
  /** The time that elapsed before `resumedAtMs`. */
  accumulatedMs: number;
  /** Epoch milliseconds, or null while paused. */
  resumedAtMs: number | null;
}

export function startStopwatch(nowMs: number): Stopwatch {
  return { accumulatedMs: 0, resumedAtMs: nowMs };
}

export function isRunning(stopwatch: Stopwatch): boolean {
  return stopwatch.resumedAtMs !== null;
}

export function getElapsedMs({ accumulatedMs, resumedAtMs }: Stopwatch, nowMs: number): number {
  // The lower bound covers a device clock that was set back.
  return accumulatedMs + Math.max(0, nowMs - (resumedAtMs ?? nowMs));
}

export function toggleStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return { accumulatedMs: getElapsedMs(stopwatch, nowMs), resumedAtMs: isRunning(stopwatch) ? null : nowMs };
}
