import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { useEffect, useEffectEvent, useState } from 'react';
import { getElapsedMs, isRunning, type Stopwatch } from '../domain/stopwatch';

/** Shorter than a second, so that interval drift cannot skip a digit. An unchanged value does not render. */
const POLL_INTERVAL_MS = 100;

export interface GuideProps {
  stopwatch: Stopwatch;
  durationSeconds: number;
  /** Called once, when `durationSeconds` have elapsed. */
  onElapse: () => void;
}

/** Whole elapsed seconds. Call it in a leaf component: the caller renders once a second. */
export function useElapsedSeconds({ stopwatch, durationSeconds, onElapse }: GuideProps): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const notifyElapse = useEffectEvent(onElapse);

  useEffect(() => {
    if (!isRunning(stopwatch)) return;
    const interval = setInterval(() => {
      const seconds = millisecondsToSeconds(getElapsedMs(stopwatch, Date.now()));
      if (seconds < durationSeconds) return setElapsedSeconds(seconds);
      clearInterval(interval);
      notifyElapse();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [durationSeconds, stopwatch]);

  return elapsedSeconds;
}
