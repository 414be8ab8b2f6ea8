import { millisecondsInHour } from 'date-fns/constants';
import { createLaterTimestamp } from '../../../shared/date/timestamp';
import type { Craving } from '../../diary/domain/craving';

const OPEN_TIMEOUT_MS = 2 * millisecondsInHour;

export function isExpired(craving: Craving, nowMs: number): boolean {
  return craving.state === 'open' && nowMs - Date.parse(craving.createdAt) > OPEN_TIMEOUT_MS;
}

export function abandonCraving(craving: Craving): Craving {
  return { ...craving, state: 'abandoned', updatedAt: createLaterTimestamp(craving.updatedAt) };
}

/** Skips expired cravings, which stay `open` until the next launch or foreground. */
export function findLatestOpenCraving(cravings: readonly Craving[], nowMs: number): Craving | undefined {
  return cravings
    .filter((craving) => craving.state === 'open' && !isExpired(craving, nowMs))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))[0];
}
