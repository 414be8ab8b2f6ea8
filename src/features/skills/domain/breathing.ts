const INHALE_SECONDS = 4;
const EXHALE_SECONDS = 6;
export const BREATH_SECONDS = INHALE_SECONDS + EXHALE_SECONDS;

interface BreathState {
  phase: 'inhale' | 'exhale';
  /** The time until `phase` ends. */
  remainingSeconds: number;
}

export function getBreathState(elapsedSeconds: number): BreathState {
  const cycleSeconds = elapsedSeconds % BREATH_SECONDS;
  return cycleSeconds < INHALE_SECONDS
    ? { phase: 'inhale', remainingSeconds: INHALE_SECONDS - cycleSeconds }
    : { phase: 'exhale', remainingSeconds: BREATH_SECONDS - cycleSeconds };
}
