import { getMonthKeys, type LocalDate } from '../../../shared/date/localDate';
import { compareNewestFirst, type DiaryDay } from '../../diary/domain/diaryDay';
import { EMPTY_MONTH, type DiaryMonths } from '../../diary/domain/diaryMonth';

/** The result of `getDiaryDay` for each of `localDates`, from one pass over each month. */
export function listDiaryDays(months: DiaryMonths, localDates: readonly LocalDate[]): DiaryDay[] {
  const days = localDates.map((localDate): DiaryDay => ({ localDate, entries: [], cravings: [] }));
  const daysByDate = new Map(days.map((day) => [day.localDate, day]));
  for (const monthKey of getMonthKeys(localDates)) {
    const { entries, cravings } = months[monthKey] ?? EMPTY_MONTH;
    for (const entry of entries) daysByDate.get(entry.localDate)?.entries.push(entry);
    for (const craving of cravings) {
      if (craving.state === 'resolved') daysByDate.get(craving.localDate)?.cravings.push(craving);
    }
  }
  for (const day of days) {
    day.entries.sort(compareNewestFirst);
    day.cravings.sort(compareNewestFirst);
  }
  return days;
}

export function hasRecords(day: DiaryDay): boolean {
  return day.entries.length > 0 || day.cravings.length > 0;
}

/** `currentDate`, or the date of a later record in `months`. Westward travel leaves records in the future. */
export function findLastReachableDate(months: DiaryMonths, currentDate: LocalDate): LocalDate {
  return Object.values(months)
    .flatMap(({ entries, cravings }) => [...entries, ...cravings.filter(({ state }) => state === 'resolved')])
    .reduce((lastDate, { localDate }) => (localDate > lastDate ? localDate : lastDate), currentDate);
}
