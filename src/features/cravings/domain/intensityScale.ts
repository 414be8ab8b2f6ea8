import { INTENSITIES, type Intensity } from '../../diary/domain/craving';

const INTERVAL_COUNT = INTENSITIES.length - 1;

/** The nearest intensity to `value`, clamped to the scale. */
export function clampIntensity(value: number): Intensity {
  return INTENSITIES.reduce((nearest, intensity) =>
    Math.abs(intensity - value) < Math.abs(nearest - value) ? intensity : nearest,
  );
}

/** The position of `intensity` from the start of the track, from 0 to 1. */
export function getTrackRatio(intensity: Intensity): number {
  return (intensity - 1) / INTERVAL_COUNT;
}

/** `leftRatio` is measured from the track's left edge in both layout directions, as touch coordinates are. */
export function getIntensityAt(leftRatio: number, isRtl: boolean): Intensity {
  return clampIntensity(1 + (isRtl ? 1 - leftRatio : leftRatio) * INTERVAL_COUNT);
}
