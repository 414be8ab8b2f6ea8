import { millisecondsInDay } from 'date-fns/constants';
import type { LocalDate } from '../../../shared/date/localDate';

/** A date-only ISO string parses as UTC, where every day has the same length. */
function toDayNumber(localDate: LocalDate): number {
  return Date.parse(localDate) / millisecondsInDay;
}

/** The length of the run of `dayNumbers` that ends on `lastDayNumber`. */
function countConsecutiveDays(dayNumbers: ReadonlySet<number>, lastDayNumber: number): number {
  let dayCount = 0;
  while (dayNumbers.has(lastDayNumber - dayCount)) dayCount += 1;
  return dayCount;
}

/** A check-in can be dated after `currentLocalDate` following a flight west. It counts once its date arrives. */
export function listPastDates(checkInDates: readonly LocalDate[], currentLocalDate: LocalDate): LocalDate[] {
  return checkInDates.filter((localDate) => localDate <= currentLocalDate);
}

/** The count of consecutive check-in dates that ends today or yesterday. */
export function calculateStreak(checkInDates: readonly LocalDate[], currentLocalDate: LocalDate): number {
  const dayNumbers = new Set(checkInDates.map(toDayNumber));
  const today = toDayNumber(currentLocalDate);
  return countConsecutiveDays(dayNumbers, dayNumbers.has(today) ? today : today - 1);
}

export function calculateLongestStreak(
  checkInDates: readonly LocalDate[],
  currentLocalDate: LocalDate,
): number {
  const dayNumbers = new Set(listPastDates(checkInDates, currentLocalDate).map(toDayNumber));
  let longestStreak = 0;
  for (const dayNumber of dayNumbers) {
    if (!dayNumbers.has(dayNumber + 1)) {
      longestStreak = Math.max(longestStreak, countConsecutiveDays(dayNumbers, dayNumber));
    }
  }
  return longestStreak;
}
