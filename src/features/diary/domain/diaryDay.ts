import { toMonthKey, type LocalDate } from '../../../shared/date/localDate';
import type { Craving } from './craving';
import { EMPTY_MONTH, type DiaryMonths } from './diaryMonth';
import type { FoodEntry } from './foodEntry';

/** One day's entries and resolved cravings, each newest first. */
export interface DiaryDay {
  localDate: LocalDate;
  entries: FoodEntry[];
  cravings: Craving[];
}

export function compareNewestFirst(first: FoodEntry | Craving, second: FoodEntry | Craving): number {
  const firstKey = first.localTime + first.createdAt;
  const secondKey = second.localTime + second.createdAt;
  return Number(firstKey < secondKey) - Number(firstKey > secondKey);
}

export function getDiaryDay(months: DiaryMonths, localDate: LocalDate): DiaryDay {
  const { entries, cravings } = months[toMonthKey(localDate)] ?? EMPTY_MONTH;
  return {
    localDate,
    entries: entries.filter((entry) => entry.localDate === localDate).sort(compareNewestFirst),
    cravings: cravings
      .filter((craving) => craving.localDate === localDate && craving.state === 'resolved')
      .sort(compareNewestFirst),
  };
}
