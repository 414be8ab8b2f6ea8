import { listWeekDates, type LocalDate, type Weekday } from '../../../shared/date/localDate';
import type { Craving, Outcome } from '../../diary/domain/craving';
import type { RecordKey } from '../../diary/domain/diaryMonth';

/** The outcome of each resolved craving. */
export function listOutcomes(cravings: readonly Craving[]): Outcome[] {
  return cravings.flatMap(({ state, outcome }) =>
    state === 'resolved' && outcome !== null ? [outcome] : [],
  );
}

/** The dates of each distinct calendar week that holds one of `entries`. */
export function listEntryWeeks(entries: readonly RecordKey[], firstWeekday: Weekday): LocalDate[][] {
  const weeks: LocalDate[][] = [];
  for (const localDate of new Set(entries.map((entry) => entry.localDate))) {
    if (!weeks.some((week) => week.includes(localDate))) weeks.push(listWeekDates(localDate, firstWeekday));
  }
  return weeks;
}

/** The highest count of days with an entry in any one of `weeks`. */
export function countLoggedDays(weeks: readonly LocalDate[][], entries: readonly RecordKey[]): number {
  const loggedDates = new Set(entries.map((entry) => entry.localDate));
  return Math.max(0, ...weeks.map((week) => week.filter((localDate) => loggedDates.has(localDate)).length));
}
